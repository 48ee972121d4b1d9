import { readStationCsv } from './readStationCsv.js';

const HEADER = 'time,tempC,rhPct,rainMm,windMs,leafWetMin';
const ROW = '2024-05-31T14:00,12.5,80,0.2,,30';

const read = (...lines) => readStationCsv(lines.join('\n'), 'Europe/Zurich');
const readTimes = (...times) => read(HEADER, ...times.map((time) => `${time},12,80,0,,`));
const instantsOf = (...times) => readTimes(...times).hours.map(({ time }) => time);

test.each([
  ['a clean file', [HEADER, ROW]],
  [
    'semicolons and decimal commas',
    [HEADER.replaceAll(',', ';'), '31.05.2024 14:00;12,5;80;0,2;;30'],
  ],
  [
    'a title, empty rows and Windows line ends',
    ['Station "7"\r', `${HEADER}\r`, ',,,,,\r', `${ROW}\r`],
  ],
  [
    'other columns in another order',
    ['Note,Leaf_Wet_Min,RAINMM,rhPct,tempC,Time', 'x,30,0.2,80,12.5,2024-05-31 14:00:00'],
  ],
  ['dates as a spreadsheet saves them in Italy', [HEADER, '31/05/2024 14:00,12.5,80,0.2,,30']],
  ['dates as a spreadsheet saves them in the US', [HEADER, '5/31/2024 14:00,12.5,80,0.2,,30']],
  ['a time with an offset, and NA for blank', [HEADER, '2024-05-31T07:00-05:00,12.5,80,0.2,NA,30']],
  ['a time with PM', [HEADER, '5/31/2024 2:00:00 PM,12.5,80,0.2,,30']],
  ['a units row', [HEADER, 'yyyy-mm-dd hh:mm,°C,%,mm,m/s,min', ROW]],
  [
    "a logger's units and methods rows",
    [HEADER, 'TS,Deg C,%,mm,m s-1,', ',Avg,Avg,Tot,Avg,Tot', ROW],
  ],
  ['a units row that says UTC', [HEADER, '[UTC],,,,,', '2024-05-31T12:00,12.5,80,0.2,,30']],
])('reads %s', (_, lines) => {
  expect(read(...lines).hours).toEqual([
    {
      time: '2024-05-31T12:00:00.000Z',
      tempC: 12.5,
      rhPct: 80,
      rainMm: 0.2,
      windMs: null,
      leafWetMin: 30,
    },
  ]);
});

test('US units in a units row are converted', () => {
  expect(read(HEADER, ',°F,%,in,mph,min', '2024-05-31T14:00,77,80,0.1,10,').hours).toMatchObject([
    { tempC: 25, rainMm: 2.54, windMs: 4.4704 },
  ]);
});

test('12 AM is midnight and 12 PM is noon', () => {
  expect(instantsOf('5/31/2024 12:00 AM', '5/31/2024 12 p. m.')).toEqual(
    instantsOf('2024-05-31T00:00', '2024-05-31T12:00'),
  );
});

test('rows are put in time order', () => {
  expect(instantsOf('2024-05-31T15:00', '2024-05-31T14:00')).toEqual(
    instantsOf('2024-05-31T14:00', '2024-05-31T15:00'),
  );
});

test('one day after the 12th settles the order of all the dates', () => {
  expect(instantsOf('01/05/2024 14:00', '13/05/2024 14:00')[0]).toBe('2024-05-01T12:00:00.000Z');
});

test('the hour that autumn repeats is two hours', () => {
  expect(instantsOf('2024-10-27T02:00', '2024-10-27T02:00')).toEqual([
    '2024-10-27T00:00:00.000Z',
    '2024-10-27T01:00:00.000Z',
  ]);
});

test('the hour that spring skips is left out with a note', () => {
  expect(readTimes('2024-03-31T02:00', '2024-03-31T03:00')).toMatchObject({
    hours: [{ time: '2024-03-31T01:00:00.000Z' }],
    notes: [expect.stringContaining('Line 2 is left out')],
  });
});

test('a sensor fault is taken as missing, with a note', () => {
  expect(read(HEADER, '2024-05-31T14:00,-999,80,0,,')).toMatchObject({
    hours: [{ tempC: null }],
    notes: [expect.stringContaining('Line 2: tempC -999')],
  });
});

test.each([
  ['an empty file', [''], 'no header'],
  ['a header alone', [HEADER], 'no hours'],
  ['a missing column', ['time,tempC,rhPct', '2024-05-31T14:00,12,80'], 'no rainMm column'],
  ['a word for a number', [HEADER, '2024-05-31T14:00,mild,80,0,,'], 'Line 2: tempC is "mild"'],
  ['a date that reads two ways', [HEADER, '01/02/2024 14:00,12,80,0,,'], 'Line 2: write the time'],
  ['a date that does not exist', [HEADER, '2024-02-30T14:00,12,80,0,,'], 'Line 2: write the time'],
  ['a repeated hour', [HEADER, ROW, ROW], 'already on line 2'],
  ['an unknown unit', [HEADER, ',K,%,mm,,', ROW], 'Line 2: tempC is in an unknown unit, "K"'],
])('refuses %s and names the cause', (_, lines, cause) => {
  expect(() => read(...lines)).toThrow(cause);
});
