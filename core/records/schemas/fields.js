import { array, number, object, string } from 'yup';
import { isOnEarth } from '../../geo/bounds.js';
import { isDay, isTimeZone } from '../../time/days.js';

// A message is `{ key, ...values }`: a form words it in the user's language and units.
export const REQUIRED = { key: 'forms.required' };
export const INVALID = { key: 'forms.invalid' };
const CHOOSE = { key: 'forms.choose' };

/** Blank is stored as null, never as 0 or an empty string. */
export const optional = (field) =>
  field
    .transform((value) => (value === '' ? null : value))
    .notRequired()
    .default(null);

export function numberIn({ min, max }) {
  const outOfRange = { key: 'forms.outOfRange', min, max };
  return number()
    .typeError({ key: 'forms.notANumber' })
    .required(REQUIRED)
    .min(min, outOfRange)
    .max(max, outOfRange);
}

export const integerIn = (range) => numberIn(range).integer({ key: 'forms.notWhole' });

export const textUpTo = (length) =>
  string().trim().required(REQUIRED).max(length, { key: 'forms.tooLong', length });

export const choiceOf = (values) => string().required(CHOOSE).oneOf(values, CHOOSE);

const matching = (pattern) => string().required(REQUIRED).matches(pattern, INVALID);
const passing = (name, check) =>
  string().required(REQUIRED).test({ name, message: INVALID, skipAbsent: true, test: check });

export const id = () => matching(/^[\w-]{1,128}$/);
export const instant = () => matching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);
export const timeOfDay = () => matching(/^([01]\d|2[0-3]):[0-5]\d$/);
export const day = () => passing('day', isDay);
export const timeZone = () => passing('timeZone', isTimeZone);

export const email = () =>
  string().trim().lowercase().required(REQUIRED).email({ key: 'forms.notAnEmail' });

export const point = () =>
  object({
    type: choiceOf(['Point']),
    coordinates: array(number().required())
      .required()
      .length(2)
      .test('onEarth', INVALID, (coordinates = []) => isOnEarth(coordinates)),
  });
