import Icon from '@leafwall/frontend/src/components/content/Icon';
import IconButton from '@leafwall/frontend/src/components/buttons/IconButton';
import { footRoom } from '@leafwall/frontend/src/components/map/mapLook';
import Words from '@leafwall/frontend/src/components/content/Words';
import { palette } from '@leafwall/frontend/src/constants/colors';
import { floating, radius, space } from '@leafwall/frontend/src/constants/metrics';
import { StyleSheet, View } from 'react-native';

/** The north arrow, the scale bar and, for a mouse, zoom buttons. */
export default function Furniture({ scale, interactive, onZoom }) {
  const bottom = footRoom(interactive);
  return (
    <>
      <View aria-hidden style={styles.north}>
        <Icon name="caret-up" size={16} color={palette.lime} />
        <Words variant="badge" color={palette.surface}>
          N
        </Words>
      </View>
      <View aria-hidden style={[styles.scale, { bottom: bottom + space.xs }]}>
        <Words variant="badge" color={palette.surface}>
          {scale.text}
        </Words>
        <View style={[styles.bar, { width: scale.pixels }]} />
      </View>
      {interactive && (
        <View style={[styles.zoom, { bottom }]}>
          <IconButton icon="add" label="Zoom in" onPress={() => onZoom(2)} />
          <IconButton icon="remove" label="Zoom out" onPress={() => onZoom(0.5)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  north: {
    position: 'absolute',
    top: space.sm,
    left: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  scale: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: palette.surface },
  zoom: {
    ...floating,
    position: 'absolute',
    right: space.md,
    borderRadius: radius.button,
    backgroundColor: palette.surface,
  },
});
