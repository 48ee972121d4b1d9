import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/colors';
import { radius, TOUCH } from '../../constants/metrics';

export default function CornerHandle({ selected }) {
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.handle, selected && styles.selected]} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  handle: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: palette.surface,
    backgroundColor: palette.action,
  },
  selected: { width: 30, height: 30, backgroundColor: palette.lime },
});
