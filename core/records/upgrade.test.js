import { upgraded } from './upgrade.js';

test('an optional field that a record lacks reads as null', () => {
  expect(upgraded('plots', { name: 'Hill' })).toMatchObject({ name: 'Hill', tape: null });
});

test('a field with a default reads as that default', () => {
  expect(upgraded('operations', {}).corrections).toEqual([]);
});

test('the entries of a list gain their new fields too', () => {
  const { products } = upgraded('operations', { products: [{ name: 'Copper' }] });
  expect(products).toMatchObject([{ name: 'Copper', productId: null }]);
});

test('what the server has added to a record stays', () => {
  expect(upgraded('scans', { status: 'ready', heightM: 2 })).toMatchObject({
    status: 'ready',
    heightM: 2,
  });
});
