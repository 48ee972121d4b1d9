import { StyleSheet } from 'react-native';
import { palette } from '../../constants/colors';
import { floating, radius, space } from '../../constants/metrics';
import Touchable from '../buttons/Touchable';
import Icon from '../content/Icon';
import Words from '../content/Words';

/** The button that floats in a map's upper right corner. */
export default function MapPill({ icon, label, onPress }) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.pill}>
      <Icon name={icon} color={palette.action} />
      <Words variant="label" pinned>
        {label}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...floating,
    position: 'absolute',
    top: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
});
