import { groupsText, readGroups } from './resistanceGroups.js';

test.each([
  ['7 + 11', ['FRAC 7', 'FRAC 11']],
  ['m 01, 40', ['FRAC M1', 'FRAC 40']],
  ['FRAC 03', ['FRAC 3']],
  ['P07/M4', ['FRAC P7', 'FRAC M4']],
  [' ', []],
])('"%s" is read as %j', (text, groups) => {
  expect(readGroups('FRAC', text)).toEqual(groups);
});

test('a word is not taken for a group', () => {
  expect(readGroups('FRAC', 'strobilurin')).toBeNull();
});

test('each scheme shows only its own groups', () => {
  expect(groupsText('IRAC', ['FRAC 3', 'IRAC 3A', 'IRAC 28'])).toBe('3A + 28');
});
