// The shoelace formula, taken about `origin` so that small plots keep their precision.
function ringMoments(ring, [originLng, originLat]) {
  const corners = ring.map(([lng, lat]) => [lng - originLng, lat - originLat]);
  const moments = { area: 0, lng: 0, lat: 0 };
  corners.forEach(([lng, lat], index) => {
    const [nextLng, nextLat] = corners[(index + 1) % corners.length];
    const cross = lng * nextLat - nextLng * lat;
    moments.area += cross / 2;
    moments.lng += ((lng + nextLng) * cross) / 6;
    moments.lat += ((lat + nextLat) * cross) / 6;
  });
  return moments;
}

/** The centre of mass of a GeoJSON Polygon less its holes, as a GeoJSON Point. */
export function centroid({ coordinates: rings }) {
  const origin = rings[0][0];
  const total = { area: 0, lng: 0, lat: 0 };
  rings.forEach((ring, index) => {
    const moments = ringMoments(ring, origin);
    const sign = Math.sign(moments.area) * (index === 0 ? 1 : -1);
    total.area += sign * moments.area;
    total.lng += sign * moments.lng;
    total.lat += sign * moments.lat;
  });
  return {
    type: 'Point',
    coordinates: [origin[0] + total.lng / total.area, origin[1] + total.lat / total.area],
  };
}
