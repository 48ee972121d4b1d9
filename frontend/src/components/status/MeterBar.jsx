import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import Words from '../content/Words';

/** A bar filled to `share` (0 to 1), with its number as `text`. `label` is read aloud. */
export default function MeterBar({ share, text, label, color = palette.leaf }) {
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuetext={text} style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${100 * share}%`, backgroundColor: color }]} />
      </View>
      <Words variant="label">{text}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: palette.rule, overflow: 'hidden' },
  fill: { height: 8, borderRadius: radius.pill },
});
