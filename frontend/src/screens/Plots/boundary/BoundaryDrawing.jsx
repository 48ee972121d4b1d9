import { inBounds } from '@leafwall/core/geo/bounds.js';
import { polygonOf } from '@leafwall/core/geo/edges.js';
import { distanceM } from '@leafwall/core/geo/localPlane.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import TextLink from '../../../components/buttons/TextLink';
import { boundaryFill, boundaryLines } from '../../../components/map/mapLook';
import MapPill from '../../../components/map/MapPill';
import NoticeBox from '../../../components/status/NoticeBox';
import { palette, tones } from '../../../constants/colors';
import { useRecords } from '../../../hooks/data/useRecords';
import { usePlot } from '../../../hooks/plots/usePlot';
import { useFailureText } from '../../../hooks/useFailureText';
import { useServices } from '../../../hooks/useServices';
import BoundaryModal from './BoundaryModal';
import { handlesIn } from './handlesIn';
import { crossingDots, userDot, viewOfCorners, viewOfFix } from './sketchLook';
import SketchPanel from './SketchPanel';
import { useCornerEditing } from './useCornerEditing';
import { useLocateMe } from './useLocateMe';

/** From higher up, a tap is a slip made while looking for the farm. */
const WIDEST_DRAWING_VIEW_M = 50000;

function hintFor({ tooFar, crowded, corners }) {
  if (tooFar) return 'zoomToField';
  if (crowded) return 'zoomToCorners';
  return corners.length < 3 ? 'tap' : 'adjust';
}

function cornersOfNewest(plots) {
  if (plots.length === 0) return [];
  return plots.reduce((a, b) => (b.createdAt > a.createdAt ? b : a)).boundary.coordinates[0];
}

const neighbourArea = ({ id, boundary }) => ({ ...boundaryFill(boundary, palette.surface), id });

export default function BoundaryDrawing({ start, holes, onChange, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { MapSurface } = useServices();
  const textOf = useFailureText();
  const plotId = usePlot()?.id;
  const neighbours = useRecords('plots').records.filter(({ id }) => id !== plotId);
  const { corners, selected, ...edit } = useCornerEditing(start, onChange);

  const map = useRef(null);
  const landmarks = start.corners.length > 0 ? start.corners : cornersOfNewest(neighbours);
  const [view, setView] = useState(() => viewOfCorners(landmarks));
  const locate = useLocateMe({
    atOnce: landmarks.length === 0,
    onFound(fix) {
      map.current?.show(viewOfFix(fix));
      // Mapbox reports a view only once its tiles are in, which in the field can take long.
      setView(viewOfFix(fix));
    },
  });

  const { handles, crowded } = handlesIn(view, corners);
  const tooFar = distanceM(view.slice(0, 2), view.slice(2)) > WIDEST_DRAWING_VIEW_M;
  const isInView = ({ boundary }) =>
    boundary.coordinates[0].some((corner) => inBounds(view, corner));
  const drawn = corners.length > 0 ? [polygonOf(corners, holes)] : [];

  const toHandle = ({ coordinates, index }) => ({
    id: `corner${index}`,
    coordinates,
    label: t('plots.boundary.corner', { number: index + 1 }),
    selected: index === selected,
    onPress: () => edit.toggle(index),
    onMove: (to) => edit.move(index, to),
  });
  const removal =
    selected === null
      ? { label: t('plots.boundary.startOver'), onPress: edit.startOver }
      : {
          label: t('plots.boundary.removeCorner'),
          color: tones.danger.text,
          onPress: edit.removeSelected,
        };

  return (
    <BoundaryModal title={t('plots.boundary.drawTitle')} onClose={onClose}>
      <View style={styles.map}>
        <MapSurface
          ref={map}
          label={t('plots.boundary.drawingMap')}
          initialBounds={view}
          interactive
          areas={[
            ...neighbours.filter(isInView).map(neighbourArea),
            ...drawn.map((boundary) => boundaryFill(boundary)),
          ]}
          lines={drawn.flatMap((boundary) => boundaryLines(boundary))}
          points={[...userDot(locate.fix), ...crossingDots(corners)]}
          handles={handles.map(toHandle)}
          onPress={tooFar ? undefined : edit.add}
          onViewChange={setView}
        />
        <MapPill
          icon="locate-outline"
          label={locate.busy ? t('plots.gps.searching') : t('plots.boundary.myPosition')}
          onPress={locate.run}
        />
      </View>
      <SketchPanel
        corners={corners}
        holes={holes}
        hint={t(`plots.boundary.drawHint.${hintFor({ tooFar, crowded, corners })}`)}
        extra={corners.length > 0 && <TextLink {...removal} />}
        onUndo={edit.undo}
        onConfirm={onConfirm}
      >
        {locate.failure && <NoticeBox tone="caution" message={textOf(locate.failure)} />}
      </SketchPanel>
    </BoundaryModal>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: palette.forest },
});
