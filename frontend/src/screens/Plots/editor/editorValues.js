import { boundaryFault } from '@leafwall/core/geo/boundaryFault.js';
import { boundaryFields } from '@leafwall/core/geo/boundaryFields.js';
import { cornersOf } from '@leafwall/core/geo/edges.js';
import { timeZoneOf, timeZonesNear } from '@leafwall/core/geo/timeZones.js';
import { PLANTING_YEAR } from '@leafwall/core/records/limits.js';
import { integerIn, optional, timeZone } from '@leafwall/core/records/schemas/fields.js';
import { plotFieldsSchema } from '@leafwall/core/records/schemas/plot.js';
import isEqual from 'react-fast-compare';
import { changedFields } from '../../../utils/changedFields';

/** A plot may be recorded in the winter before it is planted. */
export const plotFormSchema = (thisYear) =>
  plotFieldsSchema.omit(['areaHa']).shape({
    plantingYear: optional(integerIn({ ...PLANTING_YEAR, max: thisYear + 1 })),
    timeZone: optional(timeZone()),
  });

export const formValuesOf = (plot) =>
  Object.fromEntries(
    Object.keys(plotFieldsSchema.fields).map((field) => [field, plot?.[field] ?? null]),
  );

export const plotFieldsOf = (values) => ({
  ...values,
  ...boundaryFields(values.boundary, values.timeZone),
});

export function changesOf(opened, values) {
  const changes = changedFields(opened, values);
  return changes.boundary
    ? { ...changes, ...boundaryFields(values.boundary, values.timeZone) }
    : changes;
}

/** A time zone stays as it is, unless the boundary moves away from it. */
export function withBoundary(values, boundary) {
  const hasLeftZone =
    values.timeZone &&
    !boundaryFault(boundary) &&
    !timeZonesNear(boundary).includes(values.timeZone);
  return { ...values, boundary, ...(hasLeftZone && { timeZone: timeZoneOf(boundary) }) };
}

export const outlineOf = (boundary) => cornersOf(boundary?.coordinates[0] ?? []);

export const isOutlineOf = (boundary, corners) => isEqual(outlineOf(boundary), cornersOf(corners));

/** Whether a boundary's `draft` holds corners that were never confirmed into the form. */
export const isUnfinished = (draft, { boundary }) =>
  Boolean(draft) && !isOutlineOf(boundary, draft.corners);
