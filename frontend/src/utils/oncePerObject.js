/** Wraps `compute` to remember its result for each object, which must never change. */
export function oncePerObject(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}
