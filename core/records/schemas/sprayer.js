import { array, boolean, number, object, string } from 'yup';
import { coloursOf, NOZZLE_CHARTS, pressureRange } from '../../spraying/nozzles.js';
import { SPRAYERS } from '../enums.js';
import { NAME_LENGTH, TANK_L } from '../limits.js';
import { choiceOf, integerIn, INVALID, numberIn, optional, textUpTo } from './fields.js';

/** Rows finished by one pass: a half for one side of one row, and two in every other alley. */
export const ROWS_PER_PASS = [0.5, 1, 2, 3, 4];
export const NOZZLE_SERIES = [...Object.keys(NOZZLE_CHARTS), 'other'];
const SPEED_KM_H = { min: 0.5, max: 20 };
export const PRESSURE_BAR = { min: 0.5, max: 60 };

const requiredOfSeries = (field, is) =>
  optional(field).when('nozzleSeries', { is, then: () => field });

const pressureLimit = () =>
  optional(numberIn(PRESSURE_BAR)).test({
    name: 'inOrder',
    message: { key: 'sprayers.pressuresCross' },
    skipAbsent: true,
    test: (_, { parent }) => !(pressureRange(parent).min >= pressureRange(parent).max),
  });

/** A sprayer of the workspace. Only its name, type and tank are required. */
export const sprayerSchema = object({
  name: textUpTo(NAME_LENGTH),
  type: choiceOf(SPRAYERS),
  tankL: numberIn(TANK_L),
  registration: optional(textUpTo(NAME_LENGTH)),
  rowsPerPass: number().required().oneOf(ROWS_PER_PASS, INVALID).default(1),
  speedKmH: optional(numberIn(SPEED_KM_H)),
  fillMinutes: optional(integerIn({ min: 1, max: 240 })),
  shutsBetweenTrees: boolean().required().default(true),

  nozzleSeries: optional(choiceOf(NOZZLE_SERIES)),
  // Those that are open, on all sides together.
  nozzleCount: requiredOfSeries(integerIn({ min: 1, max: 200 }), Boolean),
  // The sets that the farm has. None means that any may be fitted.
  nozzleColours: array(string().required())
    .required()
    .default([])
    .max(coloursOf('iso').length)
    .test('ofSeries', INVALID, (colours, { parent }) =>
      colours?.every((colour) => coloursOf(parent.nozzleSeries).includes(colour)),
    ),
  // One line of the maker's chart, for a nozzle of another series.
  nozzleFlowLMin: requiredOfSeries(numberIn({ min: 0.05, max: 50 }), 'other'),
  nozzleAtBar: requiredOfSeries(numberIn(PRESSURE_BAR), 'other'),
  minBar: pressureLimit(),
  maxBar: pressureLimit(),
});

/** What an operation keeps of its sprayer, for the register. A type alone is enough. */
export const sprayerCopy = ({ id = null, name = null, type, registration = null }) => ({
  id,
  name,
  type,
  registration,
});
