import { addDays } from '../time/days.js';
import infection from '../wording/en/infection.json';
import { recentWeatherFor, RISK_MODEL_OF } from './recentWeather.js';

const PHOTO_DAY = '2026-06-08';

/** The answer for downy mildew, given its index on each day from 1 June. */
function afterDays(indexes, photoDay = PHOTO_DAY) {
  const days = indexes.map((index, offset) => ({ day: addDays('2026-06-01', offset), index }));
  return recentWeatherFor('grape__downy_mildew', [{ id: 'downyMildew', days }], photoDay);
}

test('one day of infection in the week before the photo favours the disease', () => {
  expect(afterDays([60, 0, 0, 0, 0, 0, 0])).toBe('favoured');
});

test('a week short of infection does not favour it', () => {
  expect(afterDays([59, 59, 0, 0, 0, 0, 0])).toBe('notFavoured');
});

test("an infection on the photo's own day cannot have caused its symptoms", () => {
  expect(afterDays([0, 0, 0, 0, 0, 0, 0, 100])).toBe('notFavoured');
});

test('a quiet week with a day missing is unknown', () => {
  expect(afterDays([0, 0, null, 0, 0, 0, 0])).toBe('unknown');
});

test("this week's weather says nothing of an older photo", () => {
  expect(afterDays([100, 100, 100, 100, 100, 100, 100], '2026-05-20')).toBe('unknown');
});

test('a plot with no risk yet is unknown', () => {
  expect(recentWeatherFor('apple__scab', [], PHOTO_DAY)).toBe('unknown');
});

test('a disease with no risk model has no answer', () => {
  expect(recentWeatherFor('grape__esca', [], PHOTO_DAY)).toBeNull();
});

test('each disease is tied to a risk model that exists', () => {
  expect(Object.values(RISK_MODEL_OF).filter((id) => !infection.model[id])).toEqual([]);
});
