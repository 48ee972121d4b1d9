import { createFormat, MISSING } from './createFormat.js';

const metric = createFormat({ language: 'en', units: 'metric' });
const us = createFormat({ language: 'en', units: 'us' });

test.each([
  ['length', 2.5, '8.20 ft'],
  ['area', 1, '2.47 ac'],
  ['lwa', 16000, '69,696 ft²/ac'],
  ['trv', 6400, '91,465 ft³/ac'],
  ['volumePerLength', 1.6, '17.2 ft³/ft'],
  ['waterRate', 640, '68.4 US gal/ac'],
  ['temperature', 25, '77 °F'],
  ['temperatureGap', 5, '9.0 °F'],
  ['wind', 4, '8.9 mph'],
  ['rain', 25.4, '1.00 in'],
])('%s of %d in metric reads %s in US units', (quantity, value, text) => {
  expect(us.measure(quantity, value)).toBe(text);
});

test.each([
  [0.0045, '0.0045 ha'],
  [0.04, '0.04 ha'],
  [0.1234, '0.12 ha'],
])('an area of %d ha reads %s', (areaHa, text) => {
  expect(metric.measure('area', areaHa).replace(/\s/, ' ')).toBe(text);
});

test('water has no thousands mark, which beside a dose could be read as decimals', () => {
  expect(metric.measure('water', 4209)).toBe('4209 L');
});

test('Italian writes a decimal comma', () => {
  expect(createFormat({ language: 'it', units: 'metric' }).measure('length', 2.5)).toBe('2,50 m');
});

test('US units have a decimal point in every language', () => {
  expect(createFormat({ language: 'es', units: 'us' }).figure('length', 2.5)).toBe('8.20');
});

test('a missing temperature is a dash, not 32 °F', () => {
  expect(us.measure('temperature', null)).toBe(MISSING);
});

test('a value just under zero has no minus sign', () => {
  expect(metric.measure('temperature', -0.2)).toBe('0 °C');
});

test('a day is written as it is stored, in any time zone', () => {
  expect(metric.day('2027-01-15')).toBe('15 Jan 2027');
});

test("an instant is shown on the plot's clock", () => {
  expect(metric.time('2027-01-15T02:00:00.000Z', 'America/Santiago')).toBe('23:00');
});

test('a time of day that is not set is a dash', () => {
  expect(metric.timeOfDay(null)).toBe(MISSING);
});

describe('on a 12-hour clock', () => {
  const twelve = createFormat({ language: 'en', units: 'metric', hour12: true });

  test.each([
    ['00:05', /^12:05\sam$/],
    ['07:00', /^7\sam$/],
    ['12:00', /^12\spm$/],
    ['19:30', /^7:30\spm$/],
    ['24:00', /^12\sam$/],
  ])('%s matches %s', (time, text) => {
    expect(twelve.timeOfDay(time)).toMatch(text);
  });

  test('a date has its time with am or pm', () => {
    expect(twelve.dateTime('2027-01-15T02:00:00.000Z', 'America/Chicago', 'short')).toMatch(
      /^14 Jan, 8\spm$/,
    );
  });
});

test.each([
  [2.5, '2.5 L/ha'],
  [20, '20 L/ha'],
  [640.4, '640 L/ha'],
])('a water rate of %d reads %s', (waterLHa, text) => {
  expect(createFormat({ language: 'en', units: 'metric' }).measure('waterRate', waterLHa)).toBe(
    text,
  );
});
