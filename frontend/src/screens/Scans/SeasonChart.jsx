import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canopyByDay } from '@leafwall/core/canopy/canopyByDay.js';
import { daysBetween } from '@leafwall/core/time/days.js';
import { CANOPY_QUANTITIES } from '@leafwall/core/units/quantities.js';
import TrendLine from '../../components/charts/TrendLine';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import { tones } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';

const AXIS_WIDTH = 52;

function Trend({ days, name, tone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const quantity = CANOPY_QUANTITIES[name];
  const [first, last] = [days[0], days.at(-1)];
  const highest = Math.max(...days.map((day) => day[name]));
  const points = days.map((day) => ({
    across: daysBetween(first.day, day.day) / daysBetween(first.day, last.day),
    up: day[name] / highest,
  }));
  const measure = t(`terms.measure.${name}`);
  const change = t('scans.season.change', {
    from: format.figure(quantity, first[name]),
    to: format.measure(quantity, last[name]),
  });

  return (
    <View accessible role="img" aria-label={`${measure}: ${change}`} style={styles.trend}>
      <View style={styles.ends}>
        <Words variant="label" color={tones[tone].text}>
          {measure}
        </Words>
        <Words variant="caption">{change}</Words>
      </View>
      <View style={styles.plot}>
        <TrendLine points={points} tone={tone} style={styles.line} />
        <View style={styles.axis}>
          {[format.figure(quantity, highest), '0'].map((figure) => (
            <Words key={figure} variant="badge" allowFontScaling={false}>
              {figure}
            </Words>
          ))}
        </View>
      </View>
    </View>
  );
}

/** LAI and TRV by date, once there are ready scans from two days. */
export default function SeasonChart({ scans, plot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const days = useMemo(() => {
    const ready = scans.filter((scan) => scan.status === 'ready');
    return canopyByDay(ready, plot.timeZone);
  }, [scans, plot.timeZone]);

  if (days.length === 0) return null;
  return (
    <Panel icon="trending-up-outline" title={t('scans.season.title')}>
      {days.length === 1 ? (
        <Words variant="caption">{t('scans.season.needsSecondDay')}</Words>
      ) : (
        <>
          <Trend days={days} name="lai" tone="good" />
          <Trend days={days} name="trvM3Ha" tone="info" />
          <View style={[styles.ends, styles.dates]}>
            <Words variant="badge">{format.day(days[0].day)}</Words>
            <Words variant="badge">{format.day(days.at(-1).day)}</Words>
          </View>
          <Words variant="caption">{t('scans.season.dots')}</Words>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  trend: { gap: space.xs },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  plot: { flexDirection: 'row' },
  line: { flex: 1 },
  axis: { minWidth: AXIS_WIDTH, alignItems: 'flex-end', justifyContent: 'space-between' },
  dates: { marginTop: -space.sm, marginRight: AXIS_WIDTH },
});
