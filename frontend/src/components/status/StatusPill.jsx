import { StyleSheet, View } from 'react-native';
import { tones } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import Icon from '../content/Icon';
import Words from '../content/Words';

export default function StatusPill({ tone, label, icon = tones[tone].icon, style }) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }, style]}>
      <Icon name={icon} size={16} color={tones[tone].text} />
      <Words variant="badge" color={tones[tone].text} style={styles.label}>
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
