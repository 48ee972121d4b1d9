// Matches travel between threads as one typed array, because copying thousands of small objects
// takes longer than finding them.
const VALUES_PER_MATCH = 6;

export function packMatches(matches) {
  const packed = new Float32Array(matches.length * VALUES_PER_MATCH);
  matches.forEach(({ from, to }, index) => {
    packed.set([from.id, from.x, from.y, to.id, to.x, to.y], index * VALUES_PER_MATCH);
  });
  return packed;
}

export function unpackMatches(packed) {
  const featureAt = (at) => ({ id: packed[at], x: packed[at + 1], y: packed[at + 2] });
  const matches = [];
  for (let at = 0; at < packed.length; at += VALUES_PER_MATCH) {
    matches.push({ from: featureAt(at), to: featureAt(at + VALUES_PER_MATCH / 2) });
  }
  return matches;
}
