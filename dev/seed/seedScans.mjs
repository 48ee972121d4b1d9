import { Scan } from '@leafwall/backend/models/Scan.js';
import { Summary } from '@leafwall/backend/models/Summary.js';
import { measureWalk } from '@leafwall/backend/services/canopy/measureWalk.js';
import { storeWalk } from '@leafwall/backend/services/scans/storeWalk.js';
import { localPlane } from '@leafwall/core/geo/localPlane.js';
import { MARKER_SIDE_MM } from '@leafwall/core/records/limits.js';
import { scanSchema } from '@leafwall/core/records/schemas/captures.js';
import { addHours } from '@leafwall/core/time/days.js';
import { sampleWalkPaths } from '../samples/sampleWalkPaths.mjs';
import { COPIED_SCANS, FARM_CENTRE, WALKED_SCAN } from './sampleFarm.mjs';

const capture = { markerSideMm: MARKER_SIDE_MM.printed, focal35mm: null };

const resizedRow = ({ thicknessM, leafAreaM2PerM }, size) => ({
  thicknessM: thicknessM * size,
  leafAreaM2PerM: leafAreaM2PerM * size ** 2,
});

/** The same stretch of row, `size` times as high and as thick. */
const resized = (walk, size) => ({
  ...walk,
  heightM: walk.heightM * size,
  ...resizedRow(walk, size),
  foliageBaseM: walk.foliageBaseM * size,
  crownWidthM: walk.crownWidthM * size,
  byForm: {
    hedge: resizedRow(walk.byForm.hedge, size),
    trees: resizedRow(walk.byForm.trees, size),
  },
  cloud: {
    colors: walk.cloud.colors,
    positions: walk.cloud.positions.map((value, index) => (index % 3 === 0 ? value : value * size)),
  },
});

export async function seedScans(plots, { author, media }) {
  const photos = sampleWalkPaths();
  const { crop, plantSpacingM } = plots[WALKED_SCAN.plotId];
  const walk = await measureWalk({ photos, crop, plantSpacingM, ...capture });
  const samples = [{ ...WALKED_SCAN, size: 1 }, ...COPIED_SCANS];

  for (const [index, { plotId, at, daysAgo, size }] of samples.entries()) {
    const { workspaceId } = plots[plotId];
    const id = `sample-scan-${index + 1}`;
    const scan = scanSchema.cast({
      ...capture,
      plotId,
      photoCount: photos.length,
      capturedAt: addHours(author.createdAt, -24 * daysAgo),
      location: { type: 'Point', coordinates: localPlane(FARM_CENTRE).toDegrees(at) },
      locationSource: 'gps',
    });
    const results = await storeWalk(
      resized(walk, size),
      { workspaceId, plotId, id },
      plots[plotId],
      media,
    );
    await Scan.set(workspaceId, id, {
      ...author,
      ...scan,
      ...results,
      status: 'ready',
      sample: true,
    });
    await Summary.refreshLatestScan(workspaceId, plotId);
  }
}
