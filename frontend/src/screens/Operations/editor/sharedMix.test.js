import { toSharedMix, withSharedChanges } from './sharedMix';

const [copper, oil] = toSharedMix([{ name: 'Copper', preHarvestDays: 21 }, { name: 'Oil' }]);
const onOlives = [{ name: 'Copper', dosePerHa: 3, preHarvestDays: 14 }, { name: 'Oil' }];
const after = (...mix) => withSharedChanges(onOlives, [copper, oil], mix);

test('a plot takes the typed number, and keeps its own dose and interval', () => {
  expect(after({ ...copper, authorisationNumber: '123' }, oil)[0]).toEqual({
    ...onOlives[0],
    authorisationNumber: '123',
  });
});

test('a product that is not ticked leaves the mix', () => {
  expect(after({ ...copper, used: false }, oil)).toEqual([{ name: 'Oil' }]);
});
