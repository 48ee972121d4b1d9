import {
  feature,
  field,
  geoJsonText,
  metres,
  square,
} from '../../../tests/support/fieldShapes.mjs';
import { newAccount } from '../../../tests/support/server/server.mjs';

const FARM = geoJsonText([
  feature(field(metres('0,0 140,10 150,110 20,120'), square(30, [60, 45])), {
    nome: 'Vigna del Lago',
    coltura: 'Vite',
  }),
  feature(field(metres('200,0 330,0 330,50 260,55 255,130 200,125')), {
    nome: 'Vigna Vecchia',
    coltura: 'Vite',
  }),
  feature(field(metres('0,200 120,180 90,290')), { nome: 'Il Colle', coltura: 'Olivo' }),
  feature(field(metres('400,0 480,80 480,0 400,80')), { nome: 'Fondovalle', coltura: 'Olivo' }),
  feature({ type: 'Point', coordinates: [11.33, 43.47] }, { nome: 'Pozzo' }),
]);

export async function visit({ t, signIn, tap, fill, named, see, shot, chooseFiles }) {
  function choose(name, content) {
    const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
    return chooseFiles(t('imports.choose'), file);
  }

  async function describe(count, crop) {
    await tap(t('imports.continue', { count }));
    await tap(t(`terms.crop.${crop}`));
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
  await see(t('imports.found', { count: 4 }));
  await shot('fields');
  await fill(t('imports.search'), 'vite');
  await describe(2, 'vine');
  await shot('planting');
  await tap(t('imports.add', { count: 2 }));
  await see(t('imports.added', { count: 2 }));
  await shot('one-crop-added');
  await describe(1, 'olive');
  await tap(t('imports.add', { count: 1 }));
  await named(t('plots.home.add')).waitFor();
  await see('Il Colle');
  await shot('imported');

  await tap(t('plots.home.import'));
  await choose('Podere.geojson', FARM);
  await see(t('imports.twins', { count: 3 }));
  await see(t('imports.noneTicked'));
  await shot('twice');
}
