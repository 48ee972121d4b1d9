import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const STALL_MS = 60 * 1000;

// Paths are kept relative, because iOS moves the document folder when the app is updated.
const fileAt = (path) => new File(Paths.document, path);

function roomFor(path) {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Aborts a transfer that has stopped moving, which iOS would otherwise wait on for days. */
async function untilStalled(transfer) {
  const controller = new AbortController();
  let timer;
  function onMoved() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), STALL_MS);
  }
  onMoved();
  try {
    return await transfer(controller.signal, onMoved);
  } finally {
    clearTimeout(timer);
  }
}

export const files = {
  keep: async (sourceUri, path) => new File(sourceUri).copy(roomFor(path), { overwrite: true }),
  writeText: async (path, text) => roomFor(path).write(text),
  uriOf: async (path) => fileAt(path).uri,
  exists: async (path) => fileAt(path).exists,
  sizeOf: async (uri) => new File(uri).size,
  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  share: (path, { mimeType }) => shareAsync(fileAt(path).uri, { mimeType }),

  async remove(path) {
    const folder = new Directory(Paths.document, path);
    const entry = folder.exists ? folder : fileAt(path);
    if (entry.exists) entry.delete();
  },

  async download(url, path) {
    // Android leaves half a file behind when a download breaks.
    const partial = roomFor(`${path}.part`);
    await untilStalled((signal, onProgress) =>
      File.downloadFileAsync(url, partial, { idempotent: true, signal, onProgress }),
    );
    await partial.move(fileAt(path), { overwrite: true });
  },

  /** Resolves with the `status` of any answer, and rejects when there is none. */
  upload: (uri, url, { contentType, onProgress }) =>
    untilStalled((signal, onMoved) =>
      new File(uri).upload(url, {
        httpMethod: 'PUT',
        // iOS may hold a background session's transfer until there is Wi-Fi and power.
        sessionType: 'foreground',
        headers: { 'Content-Type': contentType },
        signal,
        onProgress({ bytesSent, totalBytes }) {
          onMoved();
          onProgress?.(bytesSent / totalBytes);
        },
      }),
    ),

  async pickDocument() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const [{ uri, name, size }] = assets;
    return { uri, name, size };
  },

  async assetUri(module) {
    const { localUri } = await Asset.fromModule(module).downloadAsync();
    return localUri;
  },
};
