import { choosePairs } from './choosePairs.js';

/** A depth map is checked against this many on each side. */
const NEIGHBOURS = 2;

/** Dense depth for a scene in the row's frame: one fan of rays, confirmed or not, for each pair. */
export async function denseRays(scene, workers) {
  const maps = await Promise.all(choosePairs(scene).map(workers.depthMap));
  return Promise.all(
    maps.map((map, index) => {
      const others = maps.filter(
        (_, other) => other !== index && Math.abs(other - index) <= NEIGHBOURS,
      );
      return workers.confirmRays({ map, others });
    }),
  );
}
