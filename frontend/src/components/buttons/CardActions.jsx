import { StyleSheet, View } from 'react-native';
import { palette, tones } from '../../constants/colors';
import { space } from '../../constants/metrics';
import TextLink from './TextLink';

/** The links along the foot of a Panel. `subject` tells a screen reader whose they are. */
export default function CardActions({ subject, actions, disabled }) {
  return (
    <View style={styles.foot}>
      {actions.map(({ label, destroys, onPress }) => (
        <TextLink
          key={label}
          label={label}
          aria-label={`${label}: ${subject}`}
          color={destroys ? tones.danger.text : undefined}
          disabled={disabled}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    marginBottom: -space.lg,
    borderTopWidth: 1,
    borderTopColor: palette.rule,
  },
});
