import { chartNozzle, flowAt, jugVerdict, nozzlesOf, pressureFor } from './nozzles.js';

test('an ISO yellow nozzle gives 1.6 L/min at 12 bar', () => {
  expect(flowAt(chartNozzle('iso', 'yellow'), 12)).toBeCloseTo(1.6);
});

test.each([
  [5, 1.38],
  [20, 2.67],
])('an ATR red nozzle at %d bar is within 1%% of the published %d L/min', (bar, published) => {
  expect(Math.abs(flowAt(chartNozzle('atr', 'red'), bar) / published - 1)).toBeLessThan(0.01);
});

test('the pressure for a flow gives that flow', () => {
  const nozzle = chartNozzle('atr', 'orange');
  expect(flowAt(nozzle, pressureFor(nozzle, 1.7))).toBeCloseTo(1.7, 9);
});

test('a nozzle of another series follows the square root from the flow that was entered', () => {
  const [nozzle] = nozzlesOf({ nozzleSeries: 'other', nozzleFlowLMin: 3, nozzleAtBar: 5 });
  expect(flowAt(nozzle, 20)).toBeCloseTo(6);
});

test.each([
  [1.13, 'good'],
  [1.14, 'worn'],
  [0.93, 'good'],
  [0.92, 'blocked'],
])('an ATR yellow nozzle that gives %d L/min at 10 bar is %s', (measuredLMin, verdict) => {
  expect(jugVerdict(measuredLMin, flowAt(chartNozzle('atr', 'yellow'), 10))).toBe(verdict);
});
