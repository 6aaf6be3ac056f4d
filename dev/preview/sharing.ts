import type { Sharing } from '../../src/services/sharing';

/** The copy outlives the file, which the app deletes as soon as the call resolves. */
async function createObjectUrl(uri: string, type: string): Promise<string> {
  const content = await (await fetch(uri)).blob();
  return URL.createObjectURL(new Blob([await content.arrayBuffer()], { type }));
}

/** Sharing downloads the file, and printing opens the browser's print dialog. */
export function createPreviewSharing(): Sharing {
  const printFrame = document.createElement('iframe');
  printFrame.title = 'Printed document';
  printFrame.hidden = true;
  // A headless browser has no print dialog, and ends the page that asks for one.
  if (!navigator.webdriver) printFrame.onload = () => printFrame.contentWindow?.print();

  return {
    async shareFile({ uri }) {
      const link = document.createElement('a');
      link.href = await createObjectUrl(uri, 'application/octet-stream');
      link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      link.click();
    },
    async printPdf(uri) {
      printFrame.src = await createObjectUrl(uri, 'application/pdf');
      if (!printFrame.isConnected) document.body.append(printFrame);
    },
  };
}
