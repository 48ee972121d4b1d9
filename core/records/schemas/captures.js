import { number, object } from 'yup';
import { LOCATION_SOURCES, ORGANS } from '../enums.js';
import { FOCAL_35_MM, MARKER_SIDE_MM, NAME_LENGTH, NOTES_LENGTH, SCAN_PHOTOS } from '../limits.js';
import { choiceOf, id, instant, integerIn, numberIn, optional, point, textUpTo } from './fields.js';

const whereAndWhen = {
  plotId: id(),
  capturedAt: instant(),
  location: point(),
  locationSource: choiceOf(LOCATION_SOURCES),
  locationAccuracyM: optional(number().min(0)),
};

export const scanSchema = object({
  ...whereAndWhen,
  status: choiceOf(['uploading']).default('uploading'),
  // A short walk is stored, then fails with advice on the server.
  photoCount: integerIn({ min: 1, max: SCAN_PHOTOS.max }),
  markerSideMm: numberIn(MARKER_SIDE_MM),
  focal35mm: optional(numberIn(FOCAL_35_MM)),
  label: optional(textUpTo(NAME_LENGTH)),
});

export const observationSchema = object({
  ...whereAndWhen,
  organ: choiceOf(ORGANS),
  confirmedDisease: optional(textUpTo(NAME_LENGTH)),
  ownDiagnosis: optional(textUpTo(NAME_LENGTH)),
  notes: optional(textUpTo(NOTES_LENGTH)),
});
