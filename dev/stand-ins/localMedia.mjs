import { SIGNED_URL_LIFETIME_S } from '@leafwall/backend/services/media/signedUrls.js';
import { mediaSignature } from './mediaSignature.mjs';

/** The server's MediaStore on the development media server, which phones reach at `publicUrl`. */
export function createLocalMedia({ url, publicUrl = url, urlLifetimeS = SIGNED_URL_LIFETIME_S }) {
  function signedUrl(base, request) {
    const expires = Date.now() + urlLifetimeS * 1000;
    const signature = mediaSignature({ ...request, expires });
    const path = request.key.split('/').map(encodeURIComponent).join('/');
    return `${base}/${path}?${new URLSearchParams({ expires, signature })}`;
  }

  async function send(request, options) {
    const { method, key } = request;
    const response = await fetch(signedUrl(url, request), { method, ...options });
    if (!response.ok) throw new Error(`Media server: ${response.status} for ${method} ${key}`);
    return response;
  }

  return {
    async put(key, bytes, { contentType }) {
      await send(
        { method: 'PUT', key, size: bytes.byteLength, contentType },
        { body: bytes, headers: { 'content-type': contentType } },
      );
    },

    async read(key) {
      const response = await send({ method: 'GET', key });
      return Buffer.from(await response.arrayBuffer());
    },

    getUrl: async (key) => signedUrl(publicUrl, { method: 'GET', key }),

    getUploadUrl: async (key, { size, contentType }) =>
      signedUrl(publicUrl, { method: 'PUT', key, size, contentType }),

    list: async (prefix) => (await send({ method: 'GET', key: prefix })).json(),

    async remove(keyOrPrefix) {
      await send({ method: 'DELETE', key: keyOrPrefix });
    },
  };
}
