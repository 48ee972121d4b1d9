import { runningIntervals, worstClash } from '@leafwall/core/spraying/intervals.js';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { usePlot } from '../../hooks/plots/usePlot';
import { useOperations } from '../../hooks/spraying/useOperations';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import ClashNotice from './ClashNotice';

/** What the plot's sprays forbid now: entering it, harvesting it, and harvests planned too soon. */
export default function IntervalNotices({ withClashes = true }) {
  const { t } = useTranslation();
  const format = useFormat();
  const plot = usePlot();
  const { operations, planned, clashes, loading, failure } = useOperations(plot);
  const { reentry, harvest } = runningIntervals(operations, plot.timeZone, useNow());
  const unknown = Object.entries({ reentry, harvest })
    .filter(([, interval]) => interval.unknownSince)
    .map(([name, { unknownSince }]) =>
      t(`operations.unknown.${name}`, { day: format.day(unknownSince) }),
    );
  const harvests = withClashes ? planned.filter(({ type }) => type === 'harvest') : [];

  return (
    <>
      {(loading || failure) && (
        <NoticeBox tone="caution" message={t('operations.unknown.sprays')} />
      )}
      {reentry.ends && (
        <NoticeBox
          tone="danger"
          icon="hand-left-outline"
          title={t('operations.noEntryUntil', {
            when: format.dateTime(reentry.ends, plot.timeZone, 'withWeekday'),
          })}
        />
      )}
      {harvest.ends && (
        <NoticeBox
          tone="caution"
          icon="basket-outline"
          title={t('operations.harvestFrom', { day: format.day(harvest.ends) })}
        />
      )}
      {unknown.length > 0 && (
        <NoticeBox tone="neutral" icon="help-circle-outline" message={unknown.join(' ')} />
      )}
      {harvests.map(({ id }) => (
        <ClashNotice key={id} clash={worstClash(clashes, id)} />
      ))}
    </>
  );
}
