import { workspacePrefix } from '@leafwall/core/records/mediaKeys.js';
import { randomUUID } from 'node:crypto';

/** Long enough for a slow download. The phone fetches the file at once and keeps its own copy. */
const KEPT_MS = 15 * 60 * 1000;

export const exportsPrefix = (workspaceId) => `${workspacePrefix(workspaceId)}exports/`;

/** Stores a finished file for its download, and clears the workspace's older exports. */
export async function handOver({ name, mimeType, bytes }, workspaceId, { media, now }) {
  const prefix = exportsPrefix(workspaceId);
  const nowMs = Date.parse(now);
  const isOld = (key) => Number.parseInt(key.slice(prefix.length), 10) < nowMs - KEPT_MS;
  const oldKeys = (await media.list(prefix)).filter(isOld);

  const key = `${prefix}${nowMs}-${randomUUID()}`;
  await Promise.all([
    media.put(key, bytes, { contentType: mimeType }),
    ...oldKeys.map((oldKey) => media.remove(oldKey)),
  ]);
  return { url: await media.getUrl(key), name, mimeType };
}
