import { AWKWARD_NAME } from '../../../tests/support/server/exporting.mjs';
import { fiveScans, inMendoza, plotOf, square } from '../../../tests/support/mappedPlots.mjs';
import { addPlot, addRecord, newAccount } from '../../../tests/support/server/server.mjs';
import { buildEveryMap, exportEveryFormat } from '../exportSteps.mjs';

const L_SHAPE = [
  [0, 0],
  [160, 0],
  [160, 50],
  [100, 50],
  [100, 100],
  [0, 100],
];

/** An L-shaped plot with a pond, south of the equator, whose high zone is capped at the label. */
export async function visit(visitor) {
  const { t, signIn, openPlot, tap, back, shot } = visitor;
  const owner = await newAccount();
  const rings = [L_SHAPE, square(20, [40, 40])];
  const plot = await addPlot(owner, plotOf(rings, { name: AWKWARD_NAME, place: inMendoza }));
  for (const scan of fiveScans({ place: inMendoza })) await addRecord(owner, 'scans', scan);

  await signIn(owner);
  await openPlot(plot.name, 'Maps');
  await buildEveryMap(visitor);
  await tap(t('navigation.title.Export'));
  await exportEveryFormat(visitor, plot, 'southern-pond');
  await back();
  await shot('pond');
}
