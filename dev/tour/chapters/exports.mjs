import { collection } from '../../../tests/support/server/server.mjs';
import { buildEveryMap, exportEveryFormat } from '../exportSteps.mjs';

export async function visit(visitor) {
  const { t, signIn, openPlot, tap, pick, see, text, shot, download, setOffline } = visitor;
  const plot = await collection('plots').get('sample-farm', 'poggio-alto');

  await signIn();
  await openPlot(plot.name, 'Maps');
  await buildEveryMap(visitor);
  await shot('sample-prescription');

  await tap(t('navigation.title.Export'));
  await see(t('exports.formatHint.pdf'));
  await shot('report');
  await shot('report-contents', text(t('exports.contents')));
  await exportEveryFormat(visitor, plot, 'sample-vineyard');
  await shot('isoxml');

  await tap(new RegExp(`^${plot.name}, ${t('terms.crop.vine')}`));
  await shot('plot-picker');
  await tap(new RegExp(`^${t('exports.allPlots')}`));
  await see(t('exports.onePlotFormats'));
  await tap('SHP');
  await shot('workspace-shp');
  await download(t('exports.export', { format: 'SHP' }));
  await tap('CSV');
  await pick(t('exports.from'), '2026-06-02');
  await pick(t('exports.to'), '2026-06-01');
  await see(t('exports.endsBeforeStart'));
  await shot('workspace-csv');

  await setOffline(true);
  await see(t('exports.offline'));
  await shot('offline', text(t('exports.contents')));
}
