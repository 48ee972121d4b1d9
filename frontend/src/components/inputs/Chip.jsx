import { StyleSheet } from 'react-native';
import { palette, tones } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import Touchable from '../buttons/Touchable';
import Icon from '../content/Icon';
import Words from '../content/Words';

export default function Chip({ role = 'radio', label, chosen, onPress }) {
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {chosen && <Icon name="checkmark" size={16} color={palette.action} />}
      <Words variant="label" color={chosen ? tones.good.text : undefined} style={styles.label}>
        {label}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 60,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  chosen: { borderColor: palette.action, backgroundColor: tones.good.tint },
  label: { flexShrink: 1 },
});
