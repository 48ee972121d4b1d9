/** A typed array that worker threads read in place, where an ordinary one would be copied. */
export function sharedCopy(values) {
  const copy = new values.constructor(new SharedArrayBuffer(values.byteLength));
  copy.set(values);
  return copy;
}
