import { choosePairs } from './choosePairs.js';

/** A depth map is checked against this many on each side. */
const NEIGHBOURS = 2;

/** Dense depth for a scene in metres: a fan of rays for each pair. `choosePairs` describes the `subject`. */
export async function denseRays(scene, subject, workers) {
  const maps = await Promise.all(choosePairs(scene, subject).map(workers.depthMap));
  return Promise.all(
    maps.map((map, index) => {
      const others = maps.filter(
        (_, other) => other !== index && Math.abs(other - index) <= NEIGHBOURS,
      );
      return workers.confirmRays({ map, others });
    }),
  );
}
