// Serves /opfs/<directory>/<file> from the origin private file system, so that the preview's file
// URIs load in images and requests as file:// URIs do on the phone.

async function readFile(directoryName, fileName) {
  try {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle(directoryName);
    const file = await (await directory.getFileHandle(fileName)).getFile();
    return new Response(file, {
      headers: { 'Cache-Control': 'no-store', 'Content-Length': String(file.size) },
    });
  } catch {
    return new Response(null, { status: 404 });
  }
}

self.addEventListener('install', () => self.skipWaiting());

// A page that is uncontrolled, on its first visit or after a hard reload, asks to be claimed.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const [, prefix, directoryName, fileName] = new URL(event.request.url).pathname.split('/');
  if (prefix === 'opfs') event.respondWith(readFile(directoryName, decodeURIComponent(fileName)));
});
