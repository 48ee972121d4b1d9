import { areaHa } from '@leafwall/core/geo/area.js';
import clipping from 'polygon-clipping';
import { traceRegions } from './traceRegions.js';

/** A tenth of a square metre: what is left where the boundary barely enters a cell. */
const SLIVER_HA = 0.00001;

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
    const parts = clipping
      .intersection(patches, boundary.coordinates)
      .map((coordinates) => ({ coordinates, hectares: areaHa({ coordinates }) }))
      .filter(({ hectares }) => hectares > SLIVER_HA);
    return {
      geometry: { type: 'MultiPolygon', coordinates: parts.map(({ coordinates }) => coordinates) },
      areaHa: parts.reduce((sum, { hectares }) => sum + hectares, 0),
    };
  });
}
