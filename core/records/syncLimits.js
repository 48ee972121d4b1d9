/** The most records that a phone asks for in one request. It gets the newest first. */
export const RECORDS_PER_FETCH = 500;

/**
 * The most that can be saved all or nothing. With their index entries, these records fit in the
 * 10 MiB of one Firestore transaction.
 */
export const SAVED_TOGETHER = { records: 1200, characters: 3000000 };

/** Deleting a workspace of thousands of records outlasts a call's usual deadline. */
export const DELETE_TIMEOUT_MS = 9 * 60 * 1000;
