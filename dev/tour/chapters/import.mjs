import {
  feature,
  fieldAt,
  geoJsonText,
  metres,
  square,
} from '../../../tests/support/fieldShapes.mjs';
import { newAccount } from '../../../tests/support/server/server.mjs';

/** In Portugal, so near Spain that the time zone needs a look. */
const parcel = (properties, ...rings) => feature(fieldAt([-8.48, 41.82], ...rings), properties);
const registered = (PARCELA, RECINTO, CULTIVO, VARIEDAD) => ({
  POLIGONO: 12,
  PARCELA,
  RECINTO,
  CULTIVO,
  VARIEDAD,
  PARAJE: `Souto ${RECINTO}`,
});

const FARM = geoJsonText([
  parcel(registered(45, 1, 'VIÑEDO', 'Albariño'), metres('0,0 140,10 150,110 20,120')),
  parcel({}, square(30, [60, 45])),
  parcel(
    registered(45, 2, 'VIÑEDO', 'Loureiro'),
    metres('200,0 330,0 330,50 260,55 255,130 200,125 200,1 201,-1'),
  ),
  parcel(registered(145, 3, 'OLIVAR'), metres('0,200 10,200 0,209')),
  parcel(registered(146, 4, 'MAÍZ'), square(80, [200, 200])),
  parcel(registered(147, 5, 'OLIVAR'), metres('400,0 480,80 480,0 400,80')),
  feature({ type: 'Point', coordinates: [-8.48, 41.82] }),
]);

export async function visit({
  t,
  signIn,
  setOffline,
  openPlot,
  back,
  text,
  tap,
  fill,
  named,
  see,
  shot,
  chooseFiles,
}) {
  function choose(name, content) {
    const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
    return chooseFiles(t('imports.choose'), file);
  }

  async function describe(count) {
    await tap(t('imports.continue', { count }));
    await fill(t('plots.field.rowSpacing'), '3');
    await fill(t('plots.field.plantSpacing'), '1,2');
  }

  await signIn(await newAccount());
  await tap(t('plots.home.importFile'));
  await shot('start');
  await choose('plots.csv', 'name;area');
  await see(t('imports.refusal.unknownFormat'));
  await shot('refused');

  await choose('Podere.geojson', FARM);
  await see(t('imports.found', { count: 5 }));
  await shot('fields');
  await tap(new RegExp(`^${t('imports.columns.title')}`));
  await shot('columns');
  await tap(t('imports.columns.done'));
  await fill(t('imports.search'), '45');
  await see(t('imports.hidden', { count: 2 }));
  await tap(t('imports.columns.all'));
  await shot('searched', text('PARAJE'));

  await describe(2);
  await shot('planting');
  await shot('planting-end', text(t('imports.plantingHint')));
  await tap(t('imports.add', { count: 2 }));
  await see(t('imports.added', { count: 2 }));
  await shot('one-crop-added', named(/^12\/146/));
  await describe(1);
  await tap(t('imports.add', { count: 1 }));
  await see(t('imports.added', { count: 3 }));
  await tap(t('imports.continue', { count: 1 }));
  await shot('other-crop');
  await tap(t('imports.skip', { count: 1 }));
  await tap(t('imports.finish'));
  await see(t('imports.last', { count: 3 }));
  await shot('imported');
  await tap(t('imports.showPlots'));

  await openPlot('12/145/3');
  await shot('facts', text(t('plots.field.timeZone')));
  await tap(t('navigation.editPlot'));
  await tap('Europe/Madrid');
  await shot('time-zone');
  await tap(t('plots.editor.save'));
  await named(`${t('plots.field.timeZone')}: Europe/Madrid`).waitFor();
  await back();

  await tap(t('plots.home.import'));
  await choose('Podere.geojson', FARM);
  await see(t('imports.twins', { count: 3 }));
  await shot('twice');
  await back();

  await tap(t('plots.home.import'));
  await setOffline(true);
  await tap(t('imports.undo.open'));
  await see(t('imports.undo.done', { count: 3 }));
  await shot('undone');
  await back();
  await see(t('plots.home.addFirst'));
}
