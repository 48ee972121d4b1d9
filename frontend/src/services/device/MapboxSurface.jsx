import {
  Camera,
  MapView,
  MarkerView,
  PointAnnotation,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import CornerHandle from '../../components/map/CornerHandle';
import { fitMargin, footRoom } from '../../components/map/mapLook';
import MapPin from '../../components/map/MapPin';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import MapboxImagery, { BLANK_STYLE } from './MapboxImagery';
import MapboxLayers from './MapboxLayers';

const FLIGHT_MS = 400;

const cameraOn = ([west, south, east, north], margin) => ({
  bounds: { ne: [east, north], sw: [west, south] },
  padding: { paddingTop: margin, paddingRight: margin, paddingBottom: margin, paddingLeft: margin },
});

/**
 * A satellite map, north up. Bounds are [west, south, east, north], and `ref.show(bounds)` moves it.
 * - `areas`: { id, geometry, color, opacity?, outline? }
 * - `lines`: { id, coordinates, color, dashed? }
 * - `points`: { id, point, color, label?, onPress? }; a label is printed, or names the button
 * - `handles`: { id, coordinates, label, selected, onPress, onMove(coordinates) }
 * - `onPress(coordinates)`, and `onViewChange(bounds)` once the map has come to rest
 */
function MapboxSurface({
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
  const { units } = useFormat();
  const camera = useRef(null);
  const margin = fitMargin(interactive);
  const [opening, setOpening] = useState(() => cameraOn(initialBounds, margin));

  useImperativeHandle(ref, () => ({
    show(bounds) {
      const stop = cameraOn(bounds, margin);
      // MapView mounts its Camera only after its first layout.
      if (camera.current) camera.current.setCamera({ ...stop, animationDuration: FLIGHT_MS });
      else setOpening(stop);
    },
  }));

  return (
    <MapView
      accessibilityLabel={label}
      style={styles.map}
      styleJSON={BLANK_STYLE}
      // Android cannot round the corners of a SurfaceView.
      surfaceView={false}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled
      scaleBarUnits={units === 'us' ? 'imperial' : 'metric'}
      scaleBarPosition={{ top: space.sm, left: space.sm }}
      logoPosition={{ bottom: footRoom(interactive), left: space.sm }}
      attributionPosition={{ bottom: footRoom(interactive), right: space.sm }}
      onPress={({ geometry }) => onPress?.(geometry.coordinates)}
      onMapIdle={({ properties: { bounds } }) => onViewChange?.([...bounds.sw, ...bounds.ne])}
    >
      <Camera ref={camera} defaultSettings={opening} />
      <MapboxImagery />
      <MapboxLayers areas={areas} lines={lines} dots={points.filter((dot) => !dot.onPress)} />
      {points
        .filter((pin) => pin.onPress)
        .map(({ id, point, ...pin }) => (
          <MarkerView key={id} coordinate={point.coordinates} allowOverlap>
            <MapPin {...pin} />
          </MarkerView>
        ))}
      {handles.map((handle) => {
        // Mapbox draws an annotation once, to a bitmap, so a new look needs a new annotation.
        const id = `${handle.id}-${handle.selected}`;
        return (
          <PointAnnotation
            key={id}
            id={id}
            coordinate={handle.coordinates}
            draggable
            onSelected={() => handle.onPress()}
            onDragEnd={({ geometry }) => handle.onMove(geometry.coordinates)}
          >
            <CornerHandle selected={handle.selected} />
          </PointAnnotation>
        );
      })}
    </MapView>
  );
}

export function createMapboxSurface(token) {
  // In this order: on Android, turning telemetry off builds a map, which needs the token.
  setAccessToken(token);
  setTelemetryEnabled(false);
  return MapboxSurface;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
