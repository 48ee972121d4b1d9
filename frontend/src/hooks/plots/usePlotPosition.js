import { centroid } from '@leafwall/core/geo/centroid.js';
import { useMemo } from 'react';
import { useGpsFix } from '../device/useGpsFix';

/** "Approximate location" is a kilometre or more off, so it says less than the plot's centre. */
const VAGUEST_FIX_M = 100;

function placeOf(fix, boundary) {
  if (!fix || fix.accuracyM > VAGUEST_FIX_M) {
    return { location: centroid(boundary), locationSource: 'centroid', locationAccuracyM: null };
  }
  return { location: fix.point, locationSource: 'gps', locationAccuracyM: fix.accuracyM };
}

/** Where a scan or observation made now would be recorded. */
export function usePlotPosition(plot) {
  const { fix, locating } = useGpsFix();
  const place = useMemo(() => placeOf(fix, plot.boundary), [fix, plot.boundary]);
  return { place, locating };
}
