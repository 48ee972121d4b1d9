import { isOnEarth } from '@leafwall/core/geo/boundaryFault.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';

const WGS_84 = /^(EPSG:4326$|GEOGCS\["(GCS_WGS_1984|WGS 84)")/;
/** An EPSG code or well-known text. GDAL would take anything else for a file name or an address. */
const DEFINITION = /^(EPSG:\d+$|[A-Z_]+\s*\[)/;

async function convert(corners, crs) {
  if (crs === null || WGS_84.test(crs)) return corners;
  if (!DEFINITION.test(crs)) throw new Refusal('imports.unknownProjection');
  // GDAL takes a second to start, and most files do not need it.
  const { reproject } = await import('./reproject.js');
  return reproject(corners, crs);
}

/** The fields, with their rings converted from each one's `crs` to WGS 84. */
export async function toLngLat(fields) {
  const lngLatOf = new Map();
  for (const crs of new Set(fields.map((field) => field.crs))) {
    const corners = fields
      .filter((field) => field.crs === crs)
      .flatMap(({ rings }) => rings.flat());
    const converted = await convert(corners, crs);
    if (corners.length > 0 && !converted.some(isOnEarth)) {
      throw new Refusal(crs === null ? 'imports.noProjection' : 'imports.unknownProjection');
    }
    corners.forEach((corner, index) => lngLatOf.set(corner, converted[index]));
  }

  const convertRing = (ring) => ring.map((corner) => lngLatOf.get(corner));
  return fields.map((field) => ({ ...field, rings: field.rings.map(convertRing) }));
}
