import { areaHa } from './area.js';
import { timeZoneOf } from './timeZones.js';

/** A valid boundary and the plot's fields that follow from it. */
export const boundaryFields = (boundary, chosenZone) => ({
  boundary,
  areaHa: areaHa(boundary),
  timeZone: chosenZone ?? timeZoneOf(boundary),
});
