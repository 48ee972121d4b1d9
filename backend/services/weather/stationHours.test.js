import { readStationCsv } from './readStationCsv.js';

function hoursOf(rows, timeZone = 'UTC') {
  const lines = ['time,tempC,rhPct,rainMm,leafWetMin', ...rows.map((row) => `2025-05-20 ${row}`)];
  return readStationCsv(lines.join('\n'), timeZone).hours;
}
const everyTenMinutes = (...readings) => readings.map((each, row) => `04:${row}0,${each}`);

test('rows stamped a minute early or late keep their hours', () => {
  const rows = ['05:00', '05:59', '06:59', '08:01'].map((time) => `${time},18,95,0,60`);
  expect(hoursOf(rows).map(({ time }) => time.slice(11, 16))).toEqual([
    '05:00',
    '06:00',
    '07:00',
    '08:00',
  ]);
});

test('ten-minute rows make an hour: air averaged, rain and wetness summed', () => {
  const rows = everyTenMinutes(...Array(3).fill('17,80,0.1,10'), ...Array(3).fill('19,90,0,5'));
  expect(hoursOf(rows)).toMatchObject([{ tempC: 18, rhPct: 85, rainMm: 0.3, leafWetMin: 45 }]);
});

test('a lost ten-minute row is not counted as dry', () => {
  expect(hoursOf(everyTenMinutes(...Array(5).fill('18,95,0,10')))[0].leafWetMin).toBe(60);
});

test('an hour that lacks half its rows has no readings', () => {
  const [hour] = hoursOf(everyTenMinutes(...Array(3).fill('18,95,0,0')));
  expect(hour).toMatchObject({ tempC: null, rainMm: null, leafWetMin: null });
});

test("hours are those of the local clock in India's half-hour zone", () => {
  const rows = everyTenMinutes(...Array(6).fill('18,95,0,10'));
  expect(hoursOf(rows, 'Asia/Kolkata')).toMatchObject([{ time: '2025-05-19T22:30:00.000Z' }]);
});

test('more wet minutes than a row lasts are refused', () => {
  expect(() => hoursOf(everyTenMinutes('18,95,0,10', '18,95,0,60'))).toThrow(
    'Line 3: leafWetMin is 60',
  );
});

test('a stray row between hourly ones is refused', () => {
  const rows = ['01:00', '02:00', '03:00', '04:00', '04:20'].map((time) => `${time},18,95,0,0`);
  expect(() => hoursOf(rows)).toThrow("Line 6: 2025-05-20 04:20 is in line 5's hour");
});
