import { palette } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';

export const LINE_WIDTH = 2.5;
export const DOT = { radius: 6, rimWidth: 2, rim: palette.surface };

/** A panel may overlap the foot of an interactive map. Credits and the scale stay above it. */
export const footRoom = (interactive) => space.sm + (interactive ? radius.sheet : 0);

/** The margin left round the `bounds` that a map shows. */
export const fitMargin = (interactive) => (interactive ? 2 * space.xl : space.xl);

export const boundaryFill = (boundary, color = palette.lime) => ({
  id: 'boundary',
  geometry: boundary,
  color,
  opacity: 0.22,
});

export const boundaryLines = (boundary, color = palette.lime) =>
  boundary.coordinates.map((coordinates, index) => ({ id: `ring${index}`, coordinates, color }));
