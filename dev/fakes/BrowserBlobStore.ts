import type { BlobStore } from './FakeFileService';

const CACHE_NAME = 'files';

function createKey(path: string): string {
  return `/${encodeURIComponent(path)}`;
}

/** Keeps files across a reload, as a phone does across a restart. */
export class BrowserBlobStore implements BlobStore {
  async getBlob(path: string) {
    const cache = await caches.open(CACHE_NAME);
    return (await cache.match(createKey(path)))?.blob();
  }

  async setBlob(path: string, blob: Blob) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(createKey(path), new Response(blob));
  }

  async deleteBlob(path: string) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(createKey(path));
  }

  async listPaths() {
    const requests = await (await caches.open(CACHE_NAME)).keys();
    return requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
  }

  createUri(_path: string, blob: Blob) {
    return URL.createObjectURL(blob);
  }

  exportBlob(name: string, blob: Blob) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = blob.type === 'text/html' ? `${name}.html` : name;
    link.click();
  }
}
