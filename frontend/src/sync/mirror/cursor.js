/** A write is stamped before it commits, so it can turn up behind a newer one that was seen. */
export const OVERLAP_MS = 5 * 60 * 1000;

/** The `updatedAt` from which a collection must be fetched again, or null for all of it. */
export function fetchSince(cursor) {
  if (!cursor?.newest) return null;
  if (cursor.settled) return cursor.newest;
  return new Date(Date.parse(cursor.newest) - OVERLAP_MS).toISOString();
}

/**
 * The cursor after a complete answer from the server. Once a whole overlap has passed with nothing
 * newer, no late write can remain, and the last burst of changes need not be fetched every time.
 * The phone's clock only measures that wait: it is never compared with the server's.
 */
export function advanceCursor(cursor, records, now) {
  const before = cursor?.newest ?? '';
  const newest = records.reduce(
    (most, { updatedAt }) => (updatedAt > most ? updatedAt : most),
    before,
  );
  if (!cursor || newest > before) return { newest, seenAt: now, settled: false };
  const settled = cursor.settled || Date.parse(now) - Date.parse(cursor.seenAt) >= OVERLAP_MS;
  return { ...cursor, settled };
}
