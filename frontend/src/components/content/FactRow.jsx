import { MISSING } from '@leafwall/core/units/createFormat.js';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import Words from './Words';

export default function FactRow({ name, value }) {
  const shown = value ?? MISSING;
  return (
    <View accessible aria-label={`${name}: ${shown}`} style={styles.row}>
      <Words color={palette.inkMuted}>{name}</Words>
      <Words color={palette.ink} style={styles.value}>
        {shown}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right', fontWeight: '700' },
});
