import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../../constants/metrics';

/** The base of every control: a role, room for a thumb, and a dimmed press. */
export default function Touchable({ role = 'button', label, disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.85 },
  disabled: { opacity: 0.6 },
});
