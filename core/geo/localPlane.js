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
