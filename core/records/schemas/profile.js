import { boolean, object } from 'yup';
import { LANGUAGE_CODES, ORG_TYPES, UNIT_SYSTEMS } from '../enums.js';
import { NAME_LENGTH } from '../limits.js';
import { choiceOf, optional, textUpTo } from './fields.js';

export const profileSchema = object({
  displayName: textUpTo(NAME_LENGTH),
  orgType: choiceOf(ORG_TYPES),
  // Null follows the phone's language.
  language: optional(choiceOf(LANGUAGE_CODES)),
  units: choiceOf(UNIT_SYSTEMS).default('metric'),
  riskAlerts: boolean().required().default(true),
});
