import '@rnmapbox/maps/setup-jest';
import { Camera, MapView, PointAnnotation, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { FormatContext } from '../../i18n/FormatContext';
import { createMapboxSurface } from './MapboxSurface';

// These run the library's own JavaScript. Its native half is the library's mock.
jest.useFakeTimers();

const MapSurface = createMapboxSurface('a-token');
const pointAt = (coordinates) => ({ type: 'Feature', geometry: { type: 'Point', coordinates } });

function openMap(props) {
  render(
    <FormatContext value={{ units: 'metric' }}>
      <MapSurface
        initialBounds={[1, 2, 3, 4]}
        interactive
        areas={[]}
        lines={[]}
        points={[]}
        {...props}
      />
    </FormatContext>,
  );
}

const layOut = () =>
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 360, height: 360 } } });

test('telemetry is turned off', () => {
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('the style names no source, so it loads with no network', () => {
  openMap();
  expect(JSON.parse(screen.UNSAFE_getByType(MapView).props.styleJSON).sources).toEqual({});
});

test('a view asked for before the map is laid out is the one that it opens on', () => {
  const ref = createRef();
  openMap({ ref });
  act(() => ref.current.show([11, 43, 12, 44]));
  layOut();
  expect(screen.UNSAFE_getByType(Camera.type).props.defaultSettings.bounds).toEqual({
    sw: [11, 43],
    ne: [12, 44],
  });
});

test('a tap gives its longitude and latitude', () => {
  const onPress = jest.fn();
  openMap({ onPress });
  fireEvent(screen.UNSAFE_getByType(MapView), 'press', pointAt([11, 43]));
  expect(onPress).toHaveBeenCalledWith([11, 43]);
});

test('a dragged corner reports where it was dropped', () => {
  const onMove = jest.fn();
  openMap({ handles: [{ id: 'corner', coordinates: [1, 2], onMove }] });
  layOut();
  fireEvent(screen.UNSAFE_getByType(PointAnnotation), 'dragEnd', pointAt([11, 43]));
  expect(onMove).toHaveBeenCalledWith([11, 43]);
});
