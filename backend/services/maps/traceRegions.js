const EAST = 0;
const STEPS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];
/** From a corner, the cell that lies ahead and to the right when heading along each step. */
const AHEAD_RIGHT = [
  [0, 0],
  [-1, 0],
  [-1, -1],
  [0, -1],
];
const turnLeft = (heading) => (heading + 3) % 4;
const turnRight = (heading) => (heading + 1) % 4;
const NO_REGION = -1;

/** Flood fill: numbers each patch of cells of one zone that join side to side. */
function numberRegions(zoneOfCell, columns) {
  const regionOfCell = new Int32Array(zoneOfCell.length).fill(NO_REGION);
  const regions = [];
  zoneOfCell.forEach((zoneIndex, firstCell) => {
    if (regionOfCell[firstCell] !== NO_REGION) return;
    const waiting = [];
    const claim = (cell) => {
      if (zoneOfCell[cell] !== zoneIndex || regionOfCell[cell] !== NO_REGION) return;
      regionOfCell[cell] = regions.length;
      waiting.push(cell);
    };
    claim(firstCell);
    while (waiting.length > 0) {
      const cell = waiting.pop();
      if (cell % columns > 0) claim(cell - 1);
      if (cell % columns < columns - 1) claim(cell + 1);
      if (cell >= columns) claim(cell - columns);
      if (cell + columns < zoneOfCell.length) claim(cell + columns);
    }
    regions.push({ zoneIndex, rings: [] });
  });
  return { regionOfCell, regions };
}

/**
 * The outlines of the patches of each zone, as `{ zoneIndex, rings }` in [column, row], the outer
 * ring first. Patches that meet only at a corner stay apart and no ring touches itself, as the
 * OGC's rules for valid polygons require.
 */
export function traceRegions(zoneOfCell, { columns, rows }) {
  const { regionOfCell, regions } = numberRegions(zoneOfCell, columns);
  const topEdgeTraced = new Uint8Array(zoneOfCell.length);
  const regionAt = (x, y) =>
    x >= 0 && x < columns && y >= 0 && y < rows ? regionOfCell[y * columns + x] : NO_REGION;
  const aheadRight = (x, y, heading) =>
    regionAt(x + AHEAD_RIGHT[heading][0], y + AHEAD_RIGHT[heading][1]);

  // Walks along cell edges with the region on the right hand, from a cell's top left corner.
  function traceRing(startX, startY, region) {
    const ring = [];
    let [x, y, heading] = [startX, startY, EAST];
    do {
      if (heading === EAST) topEdgeTraced[y * columns + x] = 1;
      const neighbour = aheadRight(x, y, turnLeft(heading));
      x += STEPS[heading][0];
      y += STEPS[heading][1];
      const aheadLeft = aheadRight(x, y, turnLeft(heading));
      const regionGoesOn = aheadRight(x, y, heading) === region;
      // Where the neighbour changes, a straight edge gets a corner too, so zones share corners.
      if (aheadLeft !== neighbour || !regionGoesOn) ring.push([x, y]);
      if (aheadLeft === region) heading = turnLeft(heading);
      else if (!regionGoesOn) heading = turnRight(heading);
    } while (x !== startX || y !== startY || heading !== EAST);
    return [...ring, ring[0]];
  }

  regionOfCell.forEach((region, cell) => {
    const x = cell % columns;
    const y = (cell - x) / columns;
    if (!topEdgeTraced[cell] && regionAt(x, y - 1) !== region) {
      regions[region].rings.push(traceRing(x, y, region));
    }
  });
  return regions;
}
