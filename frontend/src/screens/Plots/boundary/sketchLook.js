import { boundsAtLeast } from '@leafwall/core/geo/bounds.js';
import { crossingsOf } from '@leafwall/core/geo/edges.js';
import { tones } from '../../../constants/colors';

const WORLD = [-130, -50, 150, 65];
/** Wide enough to hold a plot of a few hectares round the user. */
const AROUND_USER_M = 250;
const AROUND_CORNERS_M = 80;
const MOST_CROSSINGS_MARKED = 20;

export const viewOfCorners = (corners) =>
  corners.length > 0 ? boundsAtLeast(corners, AROUND_CORNERS_M) : WORLD;

export const viewOfFix = ({ point }) => boundsAtLeast([point.coordinates], AROUND_USER_M);

export const userDot = (fix) =>
  fix ? [{ id: 'user', point: fix.point, color: tones.info.mark }] : [];

export const crossingDots = (corners) =>
  crossingsOf(corners, MOST_CROSSINGS_MARKED).map((coordinates, index) => ({
    id: `crossing${index}`,
    point: { type: 'Point', coordinates },
    color: tones.danger.mark,
  }));
