import { areaHa } from '@leafwall/core/geo/area.js';
import PolygonExtracter from 'jsts/org/locationtech/jts/geom/util/PolygonExtracter.js';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import GeoJSONWriter from 'jsts/org/locationtech/jts/io/GeoJSONWriter.js';
import OverlayOp from 'jsts/org/locationtech/jts/operation/overlay/OverlayOp.js';
import { traceRegions } from './traceRegions.js';

/** A tenth of a square metre: what is left where the boundary barely enters a cell. */
const SLIVER_HA = 0.00001;

const multiPolygon = (coordinates) => ({ type: 'MultiPolygon', coordinates });

/** The Polygons that two GeoJSON geometries have in common. */
function overlap(...geometries) {
  const [first, second] = geometries.map((geometry) => new GeoJSONReader().read(geometry));
  const polygons = PolygonExtracter.getPolygons(OverlayOp.intersection(first, second)).toArray();
  return polygons.map((polygon) => new GeoJSONWriter().write(polygon));
}

/**
 * The MultiPolygon and hectares of each of `zoneCount` zones, cut to the boundary and its holes.
 * The cut is made in longitude and latitude, because projecting afterwards could make edges cross.
 */
export function zoneShapes(zoneOfCell, zoneCount, grid, boundary) {
  const patchesByZone = Array.from({ length: zoneCount }, () => []);
  for (const { zoneIndex, rings } of traceRegions(zoneOfCell, grid)) {
    patchesByZone[zoneIndex].push(rings.map((ring) => ring.map(grid.toPosition)));
  }

  return patchesByZone.map((patches) => {
    const parts = overlap(multiPolygon(patches), boundary)
      .map((polygon) => ({ ...polygon, hectares: areaHa(polygon) }))
      .filter(({ hectares }) => hectares > SLIVER_HA);
    return {
      geometry: multiPolygon(parts.map(({ coordinates }) => coordinates)),
      areaHa: parts.reduce((sum, { hectares }) => sum + hectares, 0),
    };
  });
}
