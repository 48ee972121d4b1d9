import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, tones } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import Icon from '../content/Icon';
import Words from '../content/Words';
import Touchable from './Touchable';

const KINDS = {
  solid: { fill: palette.action, ink: palette.surface },
  tinted: { fill: tones.good.tint, ink: tones.good.text },
  plain: { fill: 'transparent', ink: palette.action },
  destroy: { fill: 'transparent', ink: tones.danger.text },
};

export default function ActionButton({
  label,
  icon,
  kind = 'solid',
  busy = false,
  disabled = false,
  pinned,
  onPress,
  style,
}) {
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      {busy && <ActivityIndicator color={ink} />}
      {!busy && icon && <Icon name={icon} color={ink} />}
      <Words variant="heading" color={ink} centred pinned={pinned} style={styles.label}>
        {label}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
