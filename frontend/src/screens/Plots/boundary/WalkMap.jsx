import { polygonOf } from '@leafwall/core/geo/edges.js';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { boundaryFill } from '../../../components/map/mapLook';
import { palette, tones } from '../../../constants/colors';
import { useServices } from '../../../hooks/useServices';
import { crossingDots, userDot, viewOfCorners } from './sketchLook';

function walkLines(track, stretches) {
  const walked = stretches.map((coordinates) => ({ coordinates, color: palette.lime }));
  const gaps = stretches.slice(1).map((stretch, previous) => ({
    coordinates: [stretches[previous].at(-1), stretch[0]],
    color: tones.caution.mark,
    dashed: true,
  }));
  const wayBack = { coordinates: [track.at(-1), track[0]], color: palette.surface, dashed: true };
  return [...walked, ...gaps, ...(track.length >= 3 ? [wayBack] : [])]
    .filter(({ coordinates }) => coordinates.length > 1)
    .map((line, id) => ({ ...line, id }));
}

/** Keeps the whole track and the walker in view. */
export default function WalkMap({ track, stretches, corners, fix }) {
  const { t } = useTranslation();
  const { MapSurface } = useServices();
  const map = useRef(null);
  const view = viewOfCorners(fix ? [...track, fix.point.coordinates] : track);
  const located = fix !== null;

  const follow = useEffectEvent(() => map.current.show(view));
  useEffect(() => {
    follow();
  }, [track, located]);

  return (
    <MapSurface
      ref={map}
      label={t('plots.walk.map')}
      initialBounds={view}
      interactive
      areas={corners.length >= 3 ? [boundaryFill(polygonOf(corners))] : []}
      lines={walkLines(track, stretches)}
      points={[...userDot(fix), ...crossingDots(corners)]}
    />
  );
}
