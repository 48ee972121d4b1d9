import { mixed, object } from 'yup';
import { boundaryFault } from '../../geo/boundaryFault.js';
import {
  CROPS,
  GROWTH_STAGES,
  PLOT_FORMS,
  ROW_ORIENTATIONS,
  SPECIES,
  SPECIES_BY_CROP,
} from '../enums.js';
import {
  AREA_HA,
  MAX_BOUNDARY_CORNERS,
  NAME_LENGTH,
  PLANT_SPACING_M,
  PLANTING_YEAR,
  ROW_SPACING_M,
  TAPE_HEIGHT_M,
  TAPE_WIDTH_M,
} from '../limits.js';
import {
  choiceOf,
  day,
  integerIn,
  INVALID,
  numberIn,
  optional,
  textUpTo,
  timeZone,
} from './fields.js';
import { seasonFields } from './season.js';

const boundary = mixed()
  .required({ key: 'plots.boundary.missing' })
  .test({
    name: 'boundary',
    skipAbsent: true,
    test(polygon, { createError }) {
      const fault = boundaryFault(polygon);
      const message = { key: `plots.fault.${fault}`, corners: MAX_BOUNDARY_CORNERS };
      return fault === null || createError({ message });
    },
  });

const species = optional(choiceOf(SPECIES)).test({
  name: 'ofCrop',
  message: INVALID,
  skipAbsent: true,
  test: (value, { parent }) => Boolean(SPECIES_BY_CROP[parent.crop]?.includes(value)),
});

/** The canopy as measured by tape. */
export const tapeSchema = object({
  heightM: numberIn(TAPE_HEIGHT_M),
  widthM: numberIn(TAPE_WIDTH_M),
  measuredOn: day(),
});

export const plotFieldsSchema = object({
  name: textUpTo(NAME_LENGTH),
  crop: choiceOf(CROPS),
  species,
  variety: optional(textUpTo(NAME_LENGTH)),
  plantingYear: optional(integerIn(PLANTING_YEAR)),
  rowSpacingM: numberIn(ROW_SPACING_M),
  plantSpacingM: numberIn(PLANT_SPACING_M),
  rowOrientation: optional(choiceOf(ROW_ORIENTATIONS)),
  growthStage: optional(choiceOf(GROWTH_STAGES)),
  form: optional(choiceOf(PLOT_FORMS)),
  tape: optional(tapeSchema),
  parcelRef: optional(textUpTo(NAME_LENGTH)),
  ...seasonFields,
  boundary,
  areaHa: numberIn(AREA_HA),
  timeZone: timeZone(),
});
