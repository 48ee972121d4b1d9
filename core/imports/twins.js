import { M2_PER_HA } from '../geo/area.js';
import { centroid } from '../geo/centroid.js';
import { distanceM } from '../geo/localPlane.js';

// Loose enough to know a field from another format or with a corner moved since, and tight
// enough to tell apart two narrow strips that lie side by side.
const AREA_SHARE = 0.1;
const CENTRE_SHARE_OF_SIDE = 0.05;

function areTwins(a, b) {
  if (Math.abs(a.areaHa - b.areaHa) > AREA_SHARE * a.areaHa) return false;
  return distanceM(a.centre, b.centre) <= CENTRE_SHARE_OF_SIDE * Math.sqrt(a.areaHa * M2_PER_HA);
}

const toMark = ({ name, boundary, areaHa }) => ({
  name,
  areaHa,
  centre: centroid(boundary).coordinates,
});

/** Gives each field a `twinName`: that of a plot or earlier field on the same ground, or null. */
export function withTwinNames(fields, plots) {
  const known = plots.map(toMark);
  return fields.map((field) => {
    const mark = toMark(field);
    const twin = known.find((other) => areTwins(mark, other));
    known.push(mark);
    return { ...field, twinName: twin?.name ?? null };
  });
}
