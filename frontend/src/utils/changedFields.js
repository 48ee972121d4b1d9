import isEqual from 'react-fast-compare';

/** The fields of `after` that differ from `before`. Sending only these keeps a teammate's edits. */
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(([field, value]) => !isEqual(before[field], value)),
  );
