import { weakMapMemoize } from 'reselect';

/** Consulting a time zone is slow, and every plot in a zone asks it about the same few days. */
export const remembered = (work) => weakMapMemoize(work, { maxSize: 5000 });
