import { TemporaryFailure } from '../TemporaryFailure';

// Every key begins with `workspaces/{workspaceId}/`.
const addressOf = (key) => ({ workspaceId: key.split('/')[1], key });

/**
 * The phone's MediaStore. The server checks the user's role and signs a short-lived address for
 * one key; the bytes go straight to storage. A `file` is `{ uri, contentType }`, and `onProgress`
 * gets the share sent, from 0 to 1.
 */
export function createSignedUrlStore({ callables, files }) {
  return {
    async put(key, { uri, contentType }, onProgress) {
      const size = await files.sizeOf(uri);
      const { url } = await callables.call('signUpload', { ...addressOf(key), size, contentType });
      const { status } = await files.upload(uri, url, { contentType, onProgress }).catch(() => {
        throw new TemporaryFailure();
      });
      // The server has just allowed this file, so a refusal by the store is worth another try.
      if (status < 200 || status >= 300) throw new TemporaryFailure('sync.storageRefused');
    },

    async getUrl(key) {
      const { url } = await callables.call('signDownload', addressOf(key));
      return url;
    },

    async remove(key) {
      await callables.call('removeMedia', addressOf(key));
    },
  };
}
