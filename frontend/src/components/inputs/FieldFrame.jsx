import { StyleSheet, View } from 'react-native';
import { tones } from '../../constants/colors';
import { space } from '../../constants/metrics';
import Words from '../content/Words';

/** A label above a control, and below it a hint, or the error that replaces the hint. */
export default function FieldFrame({ label, hint, error, children }) {
  return (
    <View style={styles.frame}>
      {label ? <Words variant="label">{label}</Words> : null}
      {children}
      {error ? (
        <Words variant="caption" color={tones.danger.text} role="alert">
          {error}
        </Words>
      ) : null}
      {hint && !error ? <Words variant="caption">{hint}</Words> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
});
