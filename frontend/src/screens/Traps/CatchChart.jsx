import { addDays, daysBetween } from '@leafwall/core/time/days.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Line, Rect, Svg } from 'react-native-svg';
import Words from '../../components/content/Words';
import { palette, tones } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';

const HEIGHT = 88;
/** A count of 0 keeps a sliver of bar, which tells it from weeks with no count. */
const LEAST_HEIGHT = 3;
const SHOWN_DAYS = { least: 42, most: 210 };
const BAR_SHARE = 0.85;

/** The weekly catches at each count, as a bar over the days that it covers. The threshold is dashed. */
export default function CatchChart({ checks, threshold }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lastDay = checks.at(-1).day;
  const bars = checks
    .map((check) => ({ ...check, daysBack: daysBetween(check.day, lastDay) + check.days }))
    .filter(({ daysBack }) => daysBack <= SHOWN_DAYS.most);
  const spanDays = Math.max(SHOWN_DAYS.least, bars[0].daysBack);
  const top = Math.ceil(Math.max(1, threshold ?? 0, ...bars.map(({ weekly }) => weekly)));

  const across = (days) => `${(100 * days) / spanDays}%`;
  const heightOf = (weekly) => Math.max(LEAST_HEIGHT, ((HEIGHT - 1) * weekly) / top);
  const thresholdY = HEIGHT - heightOf(threshold);
  const spoken = bars.map(
    ({ day, weekly }) => `${format.day(day, 'short')} ${format.number(weekly, 1, 0)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('traps.chart')}: ${spoken.join(', ')}`}
      style={styles.chart}
    >
      <View style={styles.scale}>
        <Words variant="badge">{format.number(top)}</Words>
        <Words variant="badge">0</Words>
      </View>
      <View style={styles.plot}>
        <Svg width="100%" height={HEIGHT}>
          <Rect width="100%" height={HEIGHT} rx={4} fill={palette.rule} />
          {bars.map(({ day, days, daysBack, weekly, atThreshold }) => (
            <Rect
              key={day}
              x={across(spanDays - daysBack + days * (1 - BAR_SHARE))}
              y={HEIGHT - heightOf(weekly)}
              width={across(days * BAR_SHARE)}
              height={heightOf(weekly)}
              rx={2}
              fill={tones[atThreshold ? 'danger' : 'info'].mark}
            />
          ))}
          {threshold !== null && (
            <Line
              x1="0"
              x2="100%"
              y1={thresholdY}
              y2={thresholdY}
              stroke={palette.ink}
              strokeDasharray="4 4"
            />
          )}
        </Svg>
        <View style={styles.dates}>
          <Words variant="badge">{format.day(addDays(lastDay, -spanDays), 'short')}</Words>
          <Words variant="badge">{format.day(lastDay, 'short')}</Words>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm },
  scale: { height: HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
  plot: { flex: 1, gap: space.xs },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
});
