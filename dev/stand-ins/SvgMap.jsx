import { fromMetric, toMetric } from '@leafwall/core/units/quantities.js';
import { fitMargin } from '@leafwall/frontend/src/components/map/mapLook';
import { palette } from '@leafwall/frontend/src/constants/colors';
import { useFormat } from '@leafwall/frontend/src/hooks/useFormat';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import Furniture from './svg-map/Furniture';
import Marks from './svg-map/Marks';
import Shapes from './svg-map/Shapes';
import { useDrag } from './svg-map/useDrag';
import { cameraOn, createViewport, roundLength } from './svg-map/viewport';

/** Stands until the first layout, which under Jest never comes. */
const ASSUMED_SIZE = { width: 360, height: 360 };
const LONGEST_SCALE_PX = 100;
const WHEEL_PX_PER_DOUBLING = 300;

function scaleOf({ mPerPixel }, format) {
  const length = roundLength(fromMetric('distance', LONGEST_SCALE_PX * mPerPixel, format.units));
  return {
    text: `${format.plain(length)} ${format.unit('distance')}`,
    pixels: toMetric('distance', length, format.units) / mPerPixel,
  };
}

/** A map to scale with no imagery. It takes the props of MapboxSurface. */
export default function SvgMap({
  ref,
  label,
  initialBounds,
  interactive,
  areas,
  lines,
  points,
  handles = [],
  onPress,
  onViewChange,
}) {
  const format = useFormat();
  const [size, setSize] = useState(ASSUMED_SIZE);
  // The map fits `bounds`, at whatever size it has, until the user moves its `camera`.
  const [view, setView] = useState({ bounds: initialBounds, camera: null });
  const camera = view.camera ?? cameraOn(view.bounds, size, fitMargin(interactive));
  const atRest = createViewport(camera, size);
  const moveBy = (gesture) => setView({ ...view, camera: atRest.cameraAfter(gesture) });

  const { drag, responder } = useDrag({
    draggable: interactive,
    onTap(pixel) {
      moveBy({});
      onPress?.(atRest.toDegrees(pixel));
    },
    onDrop: moveBy,
  });
  const viewport = drag ? createViewport(atRest.cameraAfter(drag), size) : atRest;
  const scale = scaleOf(viewport, format);
  const onWheel = ({ deltaY }) => moveBy({ zoom: 2 ** (-deltaY / WHEEL_PX_PER_DOUBLING) });

  useImperativeHandle(ref, () => ({ show: (bounds) => setView({ bounds, camera: null }) }));
  const reportView = useEffectEvent(() => onViewChange?.(atRest.bounds));
  useEffect(() => {
    reportView();
  }, [view, size]);

  // A screen that is hidden behind another reports a size of zero.
  const resize = ({ nativeEvent: { layout } }) =>
    layout.width * layout.height > 0 && setSize(layout);

  return (
    <View style={styles.map} onLayout={resize}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={styles.sheet}
        onWheel={interactive ? onWheel : undefined}
        {...responder}
      >
        <Svg width={size.width} height={size.height}>
          <Shapes
            viewport={viewport}
            gridAnchor={view.bounds}
            squarePx={scale.pixels}
            areas={areas}
            lines={lines}
            dots={points.filter((dot) => !dot.onPress)}
          />
        </Svg>
      </View>
      <Marks viewport={viewport} points={points} handles={handles} />
      <Furniture scale={scale} interactive={interactive} onZoom={(zoom) => moveBy({ zoom })} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', userSelect: 'none', backgroundColor: palette.forest },
  sheet: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
});
