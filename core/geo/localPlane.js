/** One degree of a great circle, on a sphere of the Earth's mean radius. */
const M_PER_DEGREE = 111195;

/**
 * Converts between [lng, lat] and metres [east, north] of `origin`. It is within 0.6% across a
 * farm: enough for drawing and for steps along a walk, and never used for an area that is shown.
 */
export function localPlane([originLng, originLat]) {
  const mPerDegreeEast = M_PER_DEGREE * Math.cos((originLat * Math.PI) / 180);
  return {
    toMetres: ([lng, lat]) => [
      (lng - originLng) * mPerDegreeEast,
      (lat - originLat) * M_PER_DEGREE,
    ],
    toDegrees: ([east, north]) => [
      originLng + east / mPerDegreeEast,
      originLat + north / M_PER_DEGREE,
    ],
  };
}

export const distanceM = (from, to) => Math.hypot(...localPlane(from).toMetres(to));

export const lengthM = (line) =>
  line.slice(1).reduce((sum, point, previous) => sum + distanceM(line[previous], point), 0);

/** By the shoelace formula. Quick, for comparing one ring with another. */
export function roughAreaM2(corners) {
  if (corners.length < 3) return 0;
  const points = corners.map(localPlane(corners[0]).toMetres);
  const twiceArea = points.reduce((sum, [east, north], index) => {
    const [nextEast, nextNorth] = points[(index + 1) % points.length];
    return sum + east * nextNorth - nextEast * north;
  }, 0);
  return Math.abs(twiceArea) / 2;
}
