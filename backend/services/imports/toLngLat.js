import { isOnEarth } from '@leafwall/core/geo/bounds.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';

const WGS_84 = /^(EPSG:4326$|GEOGCS\["(GCS_WGS_1984|WGS 84)")/;
/** An EPSG code or well-known text. GDAL would take anything else for a file name or an address. */
const DEFINITION = /^(EPSG:\d+$|[A-Z_]+\s*\[)/;

/**
 * Corners in `crs`, as WGS 84. An ESRI .prj names its datum without giving the shift, and GDAL
 * knows it. proj4 applies none, which puts a field 75 m out in Gauss-Boaga and 170 m out in ED50.
 */
async function convert(corners, crs) {
  if (crs === null || WGS_84.test(crs)) return corners;
  if (!DEFINITION.test(crs)) throw new Refusal('imports.unknownProjection');
  // GDAL takes a second to start, and most files do not need it.
  const { featuresByGdal } = await import('./featuresByGdal.js');
  // As a file, since gdal3.js's gdaltransform returns garbage for a system that it cannot read.
  const coordinates = corners.map(([x, y]) => [x, y]);
  const geojson = JSON.stringify({ type: 'MultiPoint', coordinates });
  try {
    const [placed] = await featuresByGdal({ geojson }, ['-s_srs', crs, '-t_srs', 'EPSG:4326']);
    return placed.geometry.coordinates;
  } catch {
    throw new Refusal('imports.unknownProjection');
  }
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
