import { boundsAtLeast } from '@leafwall/core/geo/bounds.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/colors';
import { radius } from '../../constants/metrics';
import { useServices } from '../../hooks/useServices';
import { boundaryFill, boundaryLines } from './mapLook';
import MapPill from './MapPill';

const LEAST_VIEW_M = 30;

/**
 * A plot's boundary over `areas` ({ id, geometry, color, outline? }) and under `points`
 * ({ id, point, color, label?, onPress? }). With a `height` it is a still picture, which lets the
 * page scroll. Without one it fills its parent, pans and zooms. `onPressPoint` gets where it is tapped.
 */
export default function PlotMap({ boundary, areas = [], points = [], height, onPressPoint }) {
  const { t } = useTranslation();
  const { MapSurface } = useServices();
  const map = useRef(null);
  const bounds = boundsAtLeast(boundary.coordinates[0], LEAST_VIEW_M);
  const interactive = height === undefined;

  return (
    <View style={[styles.frame, interactive ? styles.filling : [styles.still, { height }]]}>
      <MapSurface
        key={bounds.join()}
        ref={map}
        label={t('plots.map.label')}
        initialBounds={bounds}
        interactive={interactive}
        areas={areas.length > 0 ? areas : [boundaryFill(boundary)]}
        lines={boundaryLines(boundary)}
        points={points}
        onPress={onPressPoint && ((coordinates) => onPressPoint({ type: 'Point', coordinates }))}
      />
      {interactive && (
        <MapPill
          icon="scan-outline"
          label={t('plots.map.recentre')}
          onPress={() => map.current.show(bounds)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: palette.forest },
  filling: { flex: 1 },
  still: { borderRadius: radius.card },
});
