import { MARKER_SIDE_MM } from '@leafwall/core/records/limits.js';
import { useKeptValue } from '../data/useKeptValue';

/** The side of the user's own printed marker, remembered on this phone from scan to scan. */
export function useMarkerSide() {
  const { loading, value, save } = useKeptValue('markerSide');
  return { loading, sideMm: value ?? MARKER_SIDE_MM.printed, remember: save };
}
