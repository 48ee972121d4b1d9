import {
  adviceAt,
  infectionAt,
  modelWith,
  NOW,
  vineyard,
} from '../../tests/support/advisedPlots.mjs';
import { quietState } from './plotNeeds.js';

const PEARS = { crop: 'fruit', species: 'pear' };

test.each([
  ['two quiet weeks', 'clear', {}, {}],
  ['high powdery mildew', 'notDue', { kind: 'pressure', indexes: [80] }, {}],
  ['an infection some hours ago', 'notDue', { infections: [infectionAt(-8)] }, {}],
  ['no bloom date for fire blight', 'undated', { id: 'pearScab' }, PEARS],
])('with %s, a plot that needs nothing is "%s"', (_, state, model, planting) => {
  const facts = { plot: vineyard(planting), today: '2026-06-15' };
  expect(quietState(adviceAt(NOW, [modelWith(model)]), facts)).toBe(state);
});
