import { HIGH_RISK, MAX_RISK } from '@leafwall/core/advice/risk.js';
import { StyleSheet, View } from 'react-native';
import { Line, Rect, Svg } from 'react-native-svg';
import Words from '../../components/content/Words';
import { palette, tones } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import { riskTone } from './riskTone';

const HEIGHT = 56;
/** An index of 0 keeps a sliver of bar, which tells it from a day with no data. */
const LEAST_HEIGHT = 3;
const BAR_SHARE = 0.6;
/** Seven columns have to fit across a small phone. */
const MOST_TEXT_GROWTH = 1.3;

function DayBar({ index, trusted, position, count }) {
  const percent = (columns) => `${(100 * columns) / count}%`;
  const column = { x: percent(position + (1 - BAR_SHARE) / 2), width: percent(BAR_SHARE), rx: 4 };
  const height = Math.max(LEAST_HEIGHT, (HEIGHT * index) / MAX_RISK);
  return (
    <>
      <Rect {...column} height={HEIGHT} fill={palette.rule} />
      {index !== null && (
        <Rect
          {...column}
          y={HEIGHT - height}
          height={height}
          fill={tones[riskTone(index, trusted)].mark}
        />
      )}
    </>
  );
}

const ColumnText = (props) => (
  <Words centred maxFontSizeMultiplier={MOST_TEXT_GROWTH} style={styles.column} {...props} />
);

/** One bar a day, with its index above and a dashed line where risk turns high. */
export default function RiskBars({ days, trusted }) {
  const format = useFormat();
  const lineY = HEIGHT * (1 - HIGH_RISK / MAX_RISK);
  return (
    <View style={styles.chart}>
      <View style={styles.row}>
        {days.map(({ day, index }) => (
          <ColumnText key={day} variant="label" color={tones[riskTone(index, trusted)].text}>
            {format.number(index)}
          </ColumnText>
        ))}
      </View>
      <Svg width="100%" height={HEIGHT}>
        {days.map(({ day, index }, position) => (
          <DayBar
            key={day}
            index={index}
            trusted={trusted}
            position={position}
            count={days.length}
          />
        ))}
        <Line
          x1="0"
          x2="100%"
          y1={lineY}
          y2={lineY}
          stroke={palette.outline}
          strokeDasharray="4 4"
        />
      </Svg>
      <View style={styles.row}>
        {days.map(({ day }) => (
          <ColumnText key={day} variant="badge">
            {format.day(day, 'weekday')}
          </ColumnText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
