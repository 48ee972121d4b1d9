import { feature, field, geoJsonText, square } from '../support/fieldShapes.mjs';
import { joinAs, newAccount } from '../support/server/server.mjs';

const upload = (text) => ({
  fileName: 'farm.geojson',
  base64: Buffer.from(text).toString('base64'),
});
const oneField = upload(geoJsonText([feature(field(square(100)), { name: 'Côte' })]));

let owner;
beforeAll(async () => {
  owner = await newAccount();
});

test('an editor gets the fields of a file', async () => {
  const editor = await joinAs('editor', owner);
  const { fields } = await editor.call('readBoundaries', oneField);
  expect(fields).toMatchObject([
    { name: 'Côte', areaHa: expect.closeTo(1, 4), boundary: { type: 'Polygon' } },
  ]);
});

test('a damaged file is refused with the name of its format', async () => {
  await expect(owner.call('readBoundaries', upload('{"features":'))).rejects.toMatchObject({
    reason: 'imports.brokenFile',
    values: { format: 'JSON' },
  });
});

test('an empty file is refused as empty, not as a bad request', async () => {
  await expect(owner.call('readBoundaries', upload(''))).rejects.toThrow('imports.emptyFile');
});

test('a request with no file is refused', async () => {
  await expect(owner.call('readBoundaries', { fileName: 'farm.kml' })).rejects.toThrow(
    'access.invalid',
  );
});
