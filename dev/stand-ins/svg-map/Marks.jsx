import CornerHandle from '@leafwall/frontend/src/components/map/CornerHandle';
import MapPin from '@leafwall/frontend/src/components/map/MapPin';
import Words from '@leafwall/frontend/src/components/content/Words';
import { palette } from '@leafwall/frontend/src/constants/colors';
import { radius, space, TOUCH } from '@leafwall/frontend/src/constants/metrics';
import { StyleSheet, View } from 'react-native';
import { useDrag } from './useDrag';

const TAG_ROOM = 160;

const centredOn = ([x, y]) => ({ position: 'absolute', left: x - TOUCH / 2, top: y - TOUCH / 2 });

function Handle({ viewport, coordinates, label, selected, onPress, onMove }) {
  const [x, y] = viewport.toPixels(coordinates);
  const { drag, responder } = useDrag({
    onTap: () => onPress(),
    onDrop: ({ dx, dy }) => onMove(viewport.toDegrees([x + dx, y + dy])),
  });
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      style={centredOn(drag ? [x + drag.dx, y + drag.dy] : [x, y])}
      {...responder}
    >
      <CornerHandle selected={selected} />
    </View>
  );
}

function Point({ viewport, point, ...pin }) {
  const [x, y] = viewport.toPixels(point.coordinates);
  if (pin.onPress) {
    return (
      <View style={centredOn([x, y])}>
        <MapPin {...pin} />
      </View>
    );
  }
  return (
    <View style={[styles.tagRoom, { left: x - TAG_ROOM / 2, top: y + space.sm }]}>
      <Words variant="badge" color={palette.ink} style={styles.tag}>
        {pin.label}
      </Words>
    </View>
  );
}

/** What lies over the drawing and can be read or touched. */
export default function Marks({ viewport, points, handles }) {
  return (
    <>
      {points
        .filter(({ label, onPress }) => label || onPress)
        .map(({ id, ...point }) => (
          <Point key={id} viewport={viewport} {...point} />
        ))}
      {handles.map(({ id, ...handle }) => (
        <Handle key={id} viewport={viewport} {...handle} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tagRoom: { position: 'absolute', width: TAG_ROOM, alignItems: 'center', pointerEvents: 'none' },
  tag: {
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: palette.surface,
  },
});
