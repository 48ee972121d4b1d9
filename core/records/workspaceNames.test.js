import { withDistinctNames } from './workspaceNames.js';

const bruno = { displayName: 'Bruno', email: 'bruno@example.test' };
const otherBruno = { displayName: 'Bruno', email: 'b.rossi@example.test' };
const own = { id: 'a1b2c3', name: 'Hill', owner: null };
const shared = { id: 'd4e5f6', name: 'Hill', owner: bruno };

const namesOf = (...workspaces) => withDistinctNames(workspaces).map(({ name }) => name);

test('different names stay as they are', () => {
  expect(namesOf(own, { ...shared, name: 'Valley' })).toEqual(['Hill', 'Valley']);
});

test('another person’s workspace of the same name gets its owner’s name', () => {
  expect(namesOf(own, shared)).toEqual(['Hill', 'Hill (Bruno)']);
});

test('capitals do not make a name different', () => {
  expect(namesOf(own, { ...shared, name: 'HILL' })).toEqual(['Hill', 'HILL (Bruno)']);
});

test('two owners of the same name are told apart by their addresses', () => {
  expect(namesOf(shared, { ...own, owner: otherBruno })).toEqual([
    'Hill (bruno@example.test)',
    'Hill (b.rossi@example.test)',
  ]);
});

test('two that one owner has stored under the same name get a short code', () => {
  expect(namesOf(own, { ...shared, owner: null })).toEqual(['Hill (#a1b2)', 'Hill (#d4e5)']);
});

test('the name that the owner typed is kept', () => {
  expect(withDistinctNames([own, shared])[1].givenName).toBe('Hill');
});
