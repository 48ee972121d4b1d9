import { HIGH_RISK } from '@leafwall/core/advice/risk.js';
import { hoursBetween } from '@leafwall/core/time/hours.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Rect, Svg } from 'react-native-svg';
import Icon from '../../components/content/Icon';
import Words from '../../components/content/Words';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import { MARKS } from './TimelineLegend';

const ROW_HEIGHT = 24;
const ROW_ICONS = ['rainy-outline', 'warning-outline', 'shield-outline'];
const [INFECTION_ROW, COVER_ROW] = [1, 2];
const HEIGHT = ROW_HEIGHT * ROW_ICONS.length;
const BAND_HEIGHT = 12;
/** A day's rain fills its row at the amount that washes off a contact product. */
const FULL_RAIN_MM = 20;
const LEAST_BAR_HEIGHT = 2;
/** An infection of a few hours would otherwise be a hairline. */
const LEAST_BAND_PERCENT = 1.5;

const percent = (value) => `${value}%`;

function Band({ row, left, right, mark }) {
  if (right <= left) return null;
  return (
    <Rect
      x={percent(left)}
      width={percent(Math.max(LEAST_BAND_PERCENT, right - left))}
      y={ROW_HEIGHT * (row + 0.5) - BAND_HEIGHT / 2}
      height={BAND_HEIGHT}
      rx={2}
      {...mark}
    />
  );
}

function RainBar({ rainMm, left, right }) {
  const box = { x: percent(left + 1), width: percent(right - left - 2) };
  if (rainMm === null) return <Rect {...box} y={ROW_HEIGHT - 5} height={4} {...MARKS.unknown} />;
  if (rainMm === 0) return null;
  const height = Math.max(LEAST_BAR_HEIGHT, ROW_HEIGHT * Math.min(1, rainMm / FULL_RAIN_MM));
  return <Rect {...box} y={ROW_HEIGHT - height} height={height} {...MARKS.rain} />;
}

/** One disease's two weeks: rain, infections or days of high risk, and sprays with their cover. */
export default function Timeline({ disease: { infections, periods }, riskDays, days, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [from, until] = [days[0].startsAt, days.at(-1).endsAt];
  const xOf = (instant) =>
    100 * Math.min(1, Math.max(0, hoursBetween(from, instant) / hoursBetween(from, until)));
  const span = (start, end) => ({ left: xOf(start), right: xOf(end) });
  const indexOn = new Map(riskDays.map(({ day, index }) => [day, index]));
  const daysMarked = (mark, holds) =>
    days.filter(({ day }) => holds(indexOn.get(day))).map((day) => ({ ...day, mark }));

  const threats =
    infections.length > 0
      ? infections.map(({ startsAt, endsAt, cover }) => ({
          startsAt,
          endsAt,
          mark: MARKS[cover === 'covered' ? 'covered' : 'uncovered'],
        }))
      : daysMarked(MARKS.high, (index) => index >= HIGH_RISK);
  const gaps = daysMarked(MARKS.unknown, (index) => !Number.isFinite(index));
  const bands = [
    ...[...gaps, ...threats].map(({ startsAt, endsAt, mark }) => ({
      row: INFECTION_ROW,
      ...span(startsAt, endsAt),
      mark,
    })),
    ...periods.map((period) => ({
      row: COVER_ROW,
      ...span(period.sureUntil, period.until),
      mark: MARKS.unknown,
    })),
    ...periods.map((period) => ({
      row: COVER_ROW,
      ...span(period.start, period.sureUntil),
      mark: MARKS.cover,
    })),
  ];
  const sprays = new Set(periods.map(({ start }) => start).filter((start) => start >= from));
  const upright = (instant) => ({
    x1: percent(xOf(instant)),
    x2: percent(xOf(instant)),
    y2: HEIGHT,
  });

  return (
    <View aria-hidden style={styles.timeline}>
      <View style={styles.icons}>
        {ROW_ICONS.map((icon) => (
          <Icon key={icon} name={icon} size={16} color={palette.outline} />
        ))}
      </View>
      <View style={styles.chart}>
        <Svg width="100%" height={HEIGHT}>
          <Rect width={percent(xOf(now))} height={HEIGHT} fill={palette.rule} />
          {days.map(({ day, startsAt }) => (
            <Line key={day} {...upright(startsAt)} stroke={palette.edge} />
          ))}
          {days.map(({ day, rainMm, startsAt, endsAt }) => (
            <RainBar key={day} rainMm={rainMm} {...span(startsAt, endsAt)} />
          ))}
          {bands.map((band, position) => (
            <Band key={position} {...band} />
          ))}
          {[...sprays].map((start) => (
            <Circle
              key={start}
              cx={percent(xOf(start))}
              cy={ROW_HEIGHT * (COVER_ROW + 0.5)}
              r={5}
              {...MARKS.spray}
            />
          ))}
          <Line {...upright(now)} stroke={palette.ink} />
        </Svg>
        <View style={styles.axis}>
          <Words variant="badge" pinned>
            {format.day(days[0].day, 'short')}
          </Words>
          <Words variant="badge" pinned>
            {format.day(days.at(-1).day, 'short')}
          </Words>
          <Words variant="badge" pinned centred style={[styles.now, { left: percent(xOf(now)) }]}>
            {t('weather.now')}
          </Words>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', gap: space.sm },
  icons: { height: HEIGHT, justifyContent: 'space-around' },
  chart: { flex: 1, gap: 2 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  now: { position: 'absolute', width: 80, marginLeft: -40 },
});
