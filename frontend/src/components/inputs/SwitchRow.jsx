import { StyleSheet, Switch, View } from 'react-native';
import { palette } from '../../constants/colors';
import LinkRow from '../content/LinkRow';

export default function SwitchRow({ on, onChange, ...row }) {
  return (
    <LinkRow
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        // The whole row is the control, and the switch only shows its state.
        <View aria-hidden style={styles.inert}>
          <Switch
            value={on}
            trackColor={{ false: palette.outline, true: palette.action }}
            ios_backgroundColor={palette.outline}
            thumbColor={palette.surface}
          />
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
