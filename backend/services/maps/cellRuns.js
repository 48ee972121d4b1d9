/**
 * Scan-line fill by the even-odd rule. `rings` are in cells, as [column, row]. Calls
 * `onRun(start, end)` for each run of cells, numbered row by row, whose centres are inside.
 */
export function forEachRunInside(rings, { columns, rows }, onRun) {
  const firstCentreFrom = (position) => Math.ceil(position - 0.5);
  const crossingsByRow = Array.from({ length: rows }, () => []);

  for (const ring of rings) {
    ring.forEach(([x1, y1], index) => {
      const [x2, y2] = ring[(index + 1) % ring.length];
      const endRow = firstCentreFrom(Math.max(y1, y2));
      for (let row = firstCentreFrom(Math.min(y1, y2)); row < endRow; row++) {
        const x = x1 + ((row + 0.5 - y1) * (x2 - x1)) / (y2 - y1);
        crossingsByRow[row].push(row * columns + firstCentreFrom(x));
      }
    });
  }

  for (const crossings of crossingsByRow) {
    crossings.sort((a, b) => a - b);
    for (let at = 0; at < crossings.length; at += 2) onRun(crossings[at], crossings[at + 1]);
  }
}
