import { isNewStep, stretchesOf, walkedCorners } from '@leafwall/core/geo/walk.js';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useGpsFix } from '../../../hooks/device/useGpsFix';

/** The track of a walk round a plot. It starts paused, since the user may not be at the edge yet. */
export function useBoundaryWalk(earlierTrack, onChange) {
  const [track, setTrack] = useState(earlierTrack);
  const [recording, setRecording] = useState(false);

  const gps = useGpsFix((fix) => {
    if (!recording) return;
    setTrack((steps) => (isNewStep(steps, fix) ? [...steps, fix.point.coordinates] : steps));
  });

  const report = useEffectEvent(() => track !== earlierTrack && onChange(track));
  useEffect(() => {
    report();
  }, [track]);

  function undo() {
    setRecording(false);
    setTrack(track.slice(0, -1));
  }

  return {
    gps,
    track,
    recording,
    corners: useMemo(() => walkedCorners(track), [track]),
    stretches: useMemo(() => stretchesOf(track), [track]),
    toggle: () => setRecording(!recording),
    undo: track.length > 0 ? undo : null,
  };
}
