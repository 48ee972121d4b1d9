import { Asset } from 'expo-asset';

async function fetchBlob(uri) {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`${uri} answered ${response.status}.`);
  return response.blob();
}

const toBase64 = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',').at(-1));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

const chooseFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });

/** The document folder in the browser's Cache Storage, which outlasts a reload. */
export function createBrowserFiles() {
  const opening = caches.open('leafwall-documents');
  const addressOf = (path) =>
    `${window.location.origin}/documents/${path.split('/').map(encodeURIComponent).join('/')}`;
  const find = async (path) => (await opening).match(addressOf(path));
  const uriOf = async (path) => URL.createObjectURL(await (await find(path)).blob());

  async function keep(uri, path) {
    await (await opening).put(addressOf(path), new Response(await fetchBlob(uri)));
  }

  return {
    keep,
    uriOf,
    download: keep,
    writeText: async (path, text) => (await opening).put(addressOf(path), new Response(text)),
    exists: async (path) => Boolean(await find(path)),
    sizeOf: async (uri) => (await fetchBlob(uri)).size,
    readBytes: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
    readBase64: async (uri) => toBase64(await fetchBlob(uri)),
    assetUri: async (module) => Asset.fromModule(module).uri,

    async remove(path) {
      const cache = await opening;
      const isInside = ({ url }) => `${url}/`.startsWith(`${addressOf(path)}/`);
      await Promise.all((await cache.keys()).filter(isInside).map((file) => cache.delete(file)));
    },

    async upload(uri, url, { contentType, onProgress }) {
      const headers = { 'Content-Type': contentType };
      const { status } = await fetch(url, { method: 'PUT', headers, body: await fetchBlob(uri) });
      onProgress?.(1);
      return { status };
    },

    async share(path) {
      const link = { href: await uriOf(path), download: path.split('/').at(-1) };
      Object.assign(document.createElement('a'), link).click();
    },

    async pickDocument() {
      const file = await chooseFile();
      return file && { uri: URL.createObjectURL(file), name: file.name, size: file.size };
    },
  };
}
