import { countPlots } from '@leafwall/core/advice/todayCards.js';
import { dayOf } from '@leafwall/core/time/days.js';
import { hoursBetween } from '@leafwall/core/time/hours.js';
import { useTranslation } from 'react-i18next';
import SkyBanner from '../../components/content/SkyBanner';
import Words from '../../components/content/Words';
import { palette } from '../../constants/colors';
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
  const facts = [...ALWAYS_COUNTED, ...COUNTED_IF_ANY.filter(countOf)].map((type) => ({
    icon: NEED_LOOKS[type].icon,
    name: t(`today.count.${type}`),
    value: format.number(countOf(type)),
  }));
  const age = forecast && ageText(hoursBetween(forecast.fetchedAt, now), t);

  return (
    <SkyBanner facts={facts} footnote={age}>
      <Words variant="label" color={palette.skyText}>
        {format.day(today, 'withWeekday')}
      </Words>
      <Words variant="banner" color={palette.surface}>
        {format.number(toSpray)}
      </Words>
      <Words variant="label" color={palette.surface}>
        {t('today.toSpray', { count: toSpray ?? 0 })}
      </Words>
    </SkyBanner>
  );
}
