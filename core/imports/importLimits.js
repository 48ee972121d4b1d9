import { Refusal } from '../records/Refusal.js';

export const BYTES_PER_MB = 1024 * 1024;

/** `corners`, over all fields, keeps the reply within what a callable may send. */
export const IMPORT_LIMITS = { fileMb: 20, unpackedMb: 100, fields: 2000, corners: 300000 };

export function checkFileSize(sizeBytes) {
  if (sizeBytes > IMPORT_LIMITS.fileMb * BYTES_PER_MB) {
    throw new Refusal('imports.fileTooLarge', { limit: IMPORT_LIMITS.fileMb });
  }
}

export function checkFieldCount(count) {
  if (count > IMPORT_LIMITS.fields) {
    throw new Refusal('imports.tooManyFields', { limit: IMPORT_LIMITS.fields });
  }
}
