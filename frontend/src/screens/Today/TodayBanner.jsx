import { countPlots } from '@leafwall/core/advice/todayCards.js';
import { dayOf } from '@leafwall/core/time/days.js';
import { hoursBetween } from '@leafwall/core/time/hours.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/content/Icon';
import Words from '../../components/content/Words';
import { palette } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import { ageText } from '../Weather/ageText';
import { NEED_LOOKS } from './needText';

const ALWAYS_COUNTED = ['missed', 'noEntry', 'traps', 'overdue'];
const COUNTED_IF_ANY = ['overThreshold', 'unknown'];

/** How many plots need a spray, beside the counts of the other needs. An unsure 0 is a dash. */
export default function TodayBanner({ cards, lacksPlots, forecast, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  function countOf(type) {
    const count = countPlots(cards, type);
    return count === 0 && lacksPlots ? null : count;
  }
  const toSpray = countOf('spray');
  const today = dayOf(now, cards[0].rows[0].plot.timeZone);

  return (
    <View style={styles.banner}>
      <View accessible style={styles.answer}>
        <Words variant="label" color={palette.skyText}>
          {format.day(today, 'withWeekday')}
        </Words>
        <Words variant="banner" color={palette.surface}>
          {format.number(toSpray)}
        </Words>
        <Words variant="label" color={palette.surface}>
          {t('today.toSpray', { count: toSpray ?? 0 })}
        </Words>
      </View>
      <View style={styles.counts}>
        {[...ALWAYS_COUNTED, ...COUNTED_IF_ANY.filter(countOf)].map((type) => (
          <View key={type} accessible style={styles.count}>
            <Icon name={NEED_LOOKS[type].icon} size={16} color={palette.skyText} />
            <Words variant="caption" color={palette.skyText} style={styles.name}>
              {t(`today.count.${type}`)}
            </Words>
            <Words variant="label" color={palette.surface}>
              {format.number(countOf(type))}
            </Words>
          </View>
        ))}
      </View>
      {forecast && (
        <Words variant="caption" color={palette.skyText} style={styles.age}>
          {ageText(hoursBetween(forecast.fetchedAt, now), t)}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    rowGap: space.sm,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: palette.sky,
  },
  answer: { flexGrow: 1, maxWidth: '100%' },
  counts: { flexGrow: 1, flexBasis: 150, gap: space.sm },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  age: { width: '100%' },
});
