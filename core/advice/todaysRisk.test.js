import {
  at,
  modelWith,
  NOW,
  riskAt,
  storedRisk,
  vineyard,
} from '../../tests/support/advisedPlots.mjs';
import { heldRisk, wasAssessedToday } from './heldRisk.js';
import { todaysRisk, tomorrowsRise } from './todaysRisk.js';

const downy = (...indexes) => modelWith({ indexes });
const powdery = (...indexes) => modelWith({ id: 'powderyMildew', indexes });

describe("today's risk", () => {
  test('is that of the highest model', () => {
    const risk = riskAt(NOW, [downy(10), powdery(20)]);
    expect(todaysRisk(risk)).toEqual({ model: 'powderyMildew', index: 20 });
  });

  test('is unknown, not low, while a model has no index', () => {
    expect(todaysRisk(riskAt(NOW, [downy(null), powdery(0)]))).toBeNull();
  });

  test('is unknown, not low, from a four-day-old forecast', () => {
    expect(todaysRisk(riskAt(at(104), [downy()]))).toBeNull();
  });

  test('is still high from a four-day-old forecast', () => {
    expect(todaysRisk(riskAt(at(104), [downy(0, 0, 0, 0, 70)])).index).toBe(70);
  });

  test('is unknown, not low, until a new start date has been worked in', () => {
    const inBloom = vineyard({ bloomFrom: '2026-06-14' });
    expect(todaysRisk(heldRisk(storedRisk([downy(10)]), inBloom, NOW))).toBeNull();
  });

  test('is unknown once the plot has another crop', () => {
    const replanted = vineyard({ crop: 'olive' });
    expect(todaysRisk(heldRisk(storedRisk([downy(70)]), replanted, NOW))).toBeNull();
  });
});

describe('a summary of the first format', () => {
  const days = [{ endsAt: at(24), index: 70, model: 'downyMildew' }];
  const stored = { basis: storedRisk([]).basis, days };

  test('still gives its high badge', () => {
    expect(todaysRisk(heldRisk(stored, vineyard(), NOW)).index).toBe(70);
  });

  test('is assessed again', () => {
    expect(wasAssessedToday(stored, vineyard(), NOW)).toBe(false);
  });
});

describe("tomorrow's rise", () => {
  test('is a disease that turns high, even beside one that stays high', () => {
    const risk = riskAt(NOW, [downy(0, 75), powdery(100, 100)]);
    expect(tomorrowsRise(risk)).toEqual({ model: 'downyMildew', index: 75 });
  });

  test('is not a few points within a level', () => {
    expect(tomorrowsRise(riskAt(NOW, [downy(35, 50)]))).toBeNull();
  });
});
