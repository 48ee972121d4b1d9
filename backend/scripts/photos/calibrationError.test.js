import { calibrationError } from './calibrationError.js';

const answers = (probability, ...rights) => rights.map((right) => ({ probability, right }));

test('answers at 75% that are right three times in four have no error', () => {
  expect(calibrationError(answers(0.75, true, true, true, false))).toBeCloseTo(0);
});

test('too much confidence in one bin does not cancel too little in another', () => {
  expect(
    calibrationError([...answers(0.9, true, false), ...answers(0.1, true, false)]),
  ).toBeCloseTo(0.4);
});
