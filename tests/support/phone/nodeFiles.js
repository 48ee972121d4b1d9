import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

// The sample camera's film is a data: uri.
const contentOf = async (uri) =>
  uri.startsWith('data:') ? (await fetch(uri)).text() : readFile(uri);

/**
 * The phone's `files` in a folder on disk, where a uri is a plain path. `shared` lists what went to
 * the share sheet, and `willPick` names the file that the next document picker returns.
 */
export function createNodeFiles(folder) {
  const shared = [];
  const picks = [];
  const sizeOf = async (uri) => (await stat(uri)).size;

  async function roomFor(path) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    return join(folder, path);
  }

  return {
    shared,
    willPick: (uri) => picks.push(uri),

    sizeOf,
    keep: async (sourceUri, path) => writeFile(await roomFor(path), await contentOf(sourceUri)),
    writeText: async (path, text) => writeFile(await roomFor(path), text),
    uriOf: async (path) => join(folder, path),
    exists: async (path) => existsSync(join(folder, path)),
    remove: (path) => rm(join(folder, path), { recursive: true, force: true }),
    readBytes: async (uri) => new Uint8Array(await readFile(uri)),
    readBase64: (uri) => readFile(uri, 'base64'),

    async download(url, path) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
      await writeFile(await roomFor(path), new Uint8Array(await response.arrayBuffer()));
    },

    async upload(uri, url, { contentType, onProgress }) {
      const headers = { 'Content-Type': contentType };
      const { status } = await fetch(url, { method: 'PUT', headers, body: await readFile(uri) });
      onProgress?.(1);
      return { status };
    },

    async share(path, { mimeType }) {
      shared.push({ path, uri: join(folder, path), mimeType });
    },

    async pickDocument() {
      const uri = picks.shift();
      return uri ? { uri, name: basename(uri), size: await sizeOf(uri) } : null;
    },

    /** Jest turns every asset into the same number, so an empty file stands for them all. */
    async assetUri() {
      const uri = await roomFor('asset');
      await writeFile(uri, '');
      return uri;
    },
  };
}
