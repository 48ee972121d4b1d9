import { unzipSync } from 'fflate';
import { AWKWARD_NAME, exportOf } from '../../../tests/support/server/exporting.mjs';
import { fiveScans, plotOf, prescription, square } from '../../../tests/support/mappedPlots.mjs';
import { makeMap } from '../maps/makeMap.js';

const named = (name) => ({ plot: plotOf([square(100)], { name }) });

test.each([
  [AWKWARD_NAME, 'Cote-A-nord_2026-06-02_scans.csv'],
  ['Block 3/4', 'Block-3-4_2026-06-02_scans.csv'],
  ['Ελαιώνας', 'Leafwall_2026-06-02_scans.csv'],
])('the plot %s gives the file name %s', async (plotName, name) => {
  expect(await exportOf('csv', ['scans'], named(plotName))).toMatchObject({ name });
});

test('several tables come in one zip', async () => {
  const { bytes } = await exportOf('csv', ['sprays', 'scans'], named('Top'));
  expect(Object.keys(unzipSync(bytes))).toEqual([
    'Top_2026-06-02_scans.csv',
    'Top_2026-06-02_sprays.csv',
  ]);
});

test.each(['pdf', 'tiff', 'shp', 'isoxml'])(
  'an outdated map is not exported as %s',
  async (format) => {
    const maps = [makeMap(prescription(), plotOf(), fiveScans()).fields];
    const plot = plotOf([square(100)], { rowSpacingM: 3 });
    await expect(exportOf(format, ['prescription'], { plot, maps })).rejects.toMatchObject({
      reason: 'maps.outdated',
    });
  },
);

test('a map that was never built is refused', async () => {
  await expect(exportOf('tiff', ['lai'])).rejects.toMatchObject({ reason: 'maps.notBuilt' });
});
