import { createChunkReader } from '../../src/renderer/chunkReader';
import { createMemorySource } from '../../src/services/fileSystem';
import { readFile } from './fileReader';

const bytes = Buffer.alloc(1_600_001, 'chunks');

/** Installs an XMLHttpRequest that answers with `response`, and returns the URLs it requests. */
function installFileRequests(response) {
  const urls = [];
  globalThis.XMLHttpRequest = class {
    response = response;
    open = (_method, url) => urls.push(url);
    send = () => this.onloadend();
  };
  return urls;
}

function createHost(openSource = async () => createMemorySource(bytes)) {
  return {
    readFileChunk: jest.fn(createChunkReader({ openSource }, { loadFont: async () => bytes })),
  };
}

test('reads a file URL directly when the WebView allows it', async () => {
  const buffer = new ArrayBuffer(5);
  installFileRequests(buffer);
  const host = createHost();
  expect(await readFile('file:///a.pdf', host)).toBe(buffer);
  expect(host.readFileChunk).not.toHaveBeenCalled();
});

test('reads in chunks when the WebView denies access', async () => {
  installFileRequests(null);
  const buffer = await readFile('file:///a.pdf', createHost());
  expect(Buffer.from(buffer).equals(bytes)).toBe(true);
});

test('reads a bundled font without a request', async () => {
  const urls = installFileRequests(null);
  const buffer = await readFile('font:NotoSansJP-Regular', createHost(null));
  expect(Buffer.from(buffer).equals(bytes)).toBe(true);
  expect(urls).toEqual([]);
});

test('gives null for a missing file', async () => {
  installFileRequests(null);
  const host = createHost(() => Promise.reject(new Error('missing')));
  expect(await readFile('file:///a.pdf', host)).toBeNull();
});

test('gives null for a file that is replaced between chunks', async () => {
  installFileRequests(null);
  const versions = [bytes, bytes.subarray(1)];
  const host = createHost(async () => createMemorySource(versions.shift()));
  expect(await readFile('file:///a.pdf', host)).toBeNull();
});
