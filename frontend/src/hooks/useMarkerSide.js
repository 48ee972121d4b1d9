import { MARKER_SIDE_MM } from '@leafwall/core/records/limits.js';
import { useDraft } from './useDraft';

/** The side of the user's own printed marker, remembered on this phone from scan to scan. */
export function useMarkerSide() {
  const { loading, draft, save } = useDraft('markerSide');
  return { loading, sideMm: draft ?? MARKER_SIDE_MM.printed, remember: save };
}
