import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette } from '../../constants/colors';
import { space, typeScale } from '../../constants/metrics';
import { useLargeText } from '../../hooks/useLargeText';
import FactRow from './FactRow';
import Words from './Words';

/** A bold digit's width, as a share of its font size. */
const DIGIT_WIDTH = 0.62;

/** Two or three `measures` ({ figure, unit, caption }), sized so that no figure wraps or is cut. */
export default function MeasureRow({ measures }) {
  const largeText = useLargeText();
  if (!largeText) return <Columns measures={measures} />;
  return measures.map(({ figure, unit = '', caption }) => (
    <FactRow key={caption} name={caption} value={`${figure} ${unit}`.trim()} />
  ));
}

function Columns({ measures }) {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 4 * space.lg);
  const longest = Math.max(...measures.map(({ figure }) => figure.length));
  const room = width / measures.length - space.md;
  const fontSize = Math.min(typeScale.figure.fontSize, room / (longest * DIGIT_WIDTH));

  return (
    <View
      style={styles.row}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {measures.map(({ figure, unit = '', caption }, index) => (
        <View
          key={caption}
          accessible
          aria-label={`${caption}: ${figure} ${unit}`.trim()}
          style={[styles.column, index > 0 && styles.divided]}
        >
          <Words variant="figure" allowFontScaling={false} style={{ fontSize }}>
            {figure}
          </Words>
          <Words variant="caption" centred>
            {unit || ' '}
          </Words>
          <Words variant="label" centred>
            {caption}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  divided: { borderLeftWidth: 1, borderLeftColor: palette.edge },
});
