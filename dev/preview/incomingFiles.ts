import type { IncomingFiles } from '../../src/services/incomingFiles';

/** Dropping a file on the page stands in for "Open with Sheaf". */
export function createPreviewIncomingFiles(): IncomingFiles {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const options = { signal: controller.signal };
      const handleDrop = (event: DragEvent) => {
        for (const file of event.dataTransfer?.files ?? []) {
          event.preventDefault();
          listener({ origin: 'external', name: file.name, uri: URL.createObjectURL(file) });
        }
      };
      window.addEventListener('dragover', (event) => event.preventDefault(), options);
      window.addEventListener('drop', handleDrop, options);
      return () => controller.abort();
    },
  };
}
