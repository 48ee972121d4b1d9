import { parseTyped, toStoredUnits } from './parseTyped.js';

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  ['1,500', 1.5],
  [' ,5 ', 0.5],
  ['2.', 2],
])('in a field of small numbers, "%s" is %d', (text, number) => {
  expect(parseTyped(text)).toBe(number);
});

test.each([
  ['6,400', 6400],
  ['6.400', 6400],
  ['6 400', 6400],
  ['6\u202f400', 6400],
  ["6'400", 6400],
  ['6.400,5', 6400.5],
  ['6,400.5', 6400.5],
  ['1,000,000', 1000000],
  ['12,5', 12.5],
  ['0,500', 0.5],
])('in a field of thousands, "%s" is %d', (text, number) => {
  expect(parseTyped(text, { thousands: true })).toBe(number);
});

test.each(['2,5,1', '6,400,5', '1e3', '0x10', '2 5', '2 kg', '.'])('"%s" is unreadable', (text) => {
  expect(parseTyped(text, { thousands: true })).toBeNaN();
});

test('blank is missing, not 0', () => {
  expect(parseTyped('  ')).toBeNull();
});

test('700 g is stored as exactly 0.7 kg', () => {
  expect(toStoredUnits(700, 0.001)).toBe(0.7);
});
