import { screen, waitFor } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { feature, field, geoJsonText, square } from '../support/fieldShapes.mjs';
import { openApp, server } from '../support/phone/phone';
import { fill, tap } from '../support/phone/user';

const parcel = (PARTICELLA, east) =>
  feature(field(square(100, [east, 0])), {
    FOGLIO: 4,
    PARTICELLA,
    COLTURA: 'Vite',
    TIPO: 'Merlot',
  });
const FILE = geoJsonText([parcel(17, 0), parcel(117, 200), parcel(30, 400)]);

let account;
beforeEach(async () => {
  account = await server.newAccount();
  const { services, folder } = await openApp(account);
  writeFileSync(`${folder}/farm.geojson`, FILE);
  services.files.willPick(`${folder}/farm.geojson`);
  await tap('Import from a file');
  await tap('Choose a file');
});

const savedPlots = async () =>
  (await server.collection('plots').list(account.workspaceId)).sort((a, b) =>
    a.name.localeCompare(b.name),
  );
const expectSaved = (plots) => waitFor(async () => expect(await savedPlots()).toMatchObject(plots));

async function add(count) {
  await tap(`Continue with ${count} fields`);
  await fill('Row spacing', '2,5');
  await fill('Plant spacing', '1');
  await tap(`Add ${count} plots`);
}

test('parcels ticked in two searches are saved with the columns that were picked', async () => {
  await tap(/^Choose columns/);
  await tap('Variety');
  await tap('TIPO, Merlot');
  await tap('Done');
  await tap('Untick all');
  for (const number of ['17', '30']) {
    await fill('Search every column', number);
    await tap('Tick all new');
  }
  await add(2);

  await expectSaved([
    { name: '4/17', parcelRef: '4/17', crop: 'vine', variety: 'Merlot' },
    { name: '4/30' },
  ]);
});

test('undoing an import deletes its plots, except one that has gained a record', async () => {
  await add(3);
  await expectSaved([{}, {}, {}]);
  const [worked] = await savedPlots();
  await server.addRecord(account, 'operations', { plotId: worked.id });
  await screen.findByText('1 plot has records by now, and will stay.');

  await tap('Undo the import');
  await expectSaved([{ id: worked.id }]);
});
