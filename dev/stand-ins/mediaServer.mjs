import { once } from 'node:events';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { mediaSignature } from './mediaSignature.mjs';

// The browser preview is served from another port.
const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, PUT',
  'access-control-allow-headers': 'content-type',
};

const isPrefix = (key) => key.endsWith('/');

function isSigned({ method, headers }, key, query) {
  const expires = Number(query.get('expires'));
  const upload =
    method === 'PUT'
      ? { size: headers['content-length'], contentType: headers['content-type'] }
      : {};
  const signature = mediaSignature({ method, key, expires, ...upload });
  return expires > Date.now() && query.get('signature') === signature;
}

async function keysUnder(root, folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch((error) => {
    if (error.code === 'ENOENT') return [];
    throw error;
  });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(root, path.join(entry.parentPath, entry.name)))
    .map((file) => file.replaceAll(path.sep, '/'))
    .sort();
}

async function answer(root, request) {
  if (request.method === 'OPTIONS') return { status: 204 };
  const { pathname, searchParams } = new URL(request.url, 'http://media');
  const key = decodeURIComponent(pathname.slice(1));
  const file = path.join(root, key);
  if (!file.startsWith(root + path.sep) || !isSigned(request, key, searchParams)) {
    return { status: 403 };
  }
  if (request.method === 'PUT') {
    // Read whole before writing, so that a broken upload leaves no half of a file.
    const bytes = await buffer(request);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, bytes);
    return { status: 200 };
  }
  if (request.method === 'DELETE') {
    await rm(file, { recursive: isPrefix(key), force: true });
    return { status: 204 };
  }
  const body = isPrefix(key) ? JSON.stringify(await keysUnder(root, file)) : await readFile(file);
  return { status: 200, body };
}

/** Serves a folder as an object store does: through signed URLs for one key, size and time. */
export async function startMediaServer({ folder, host, port }) {
  const server = createServer(async (request, response) => {
    const { status, body } = await answer(path.resolve(folder), request).catch((error) => ({
      status: error.code === 'ENOENT' ? 404 : 500,
    }));
    response.statusCode = status;
    response.setHeaders(new Headers(CORS_HEADERS)).end(body);
  });
  // A function that computes for seconds would otherwise find its idle connection closed.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${server.address().port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
