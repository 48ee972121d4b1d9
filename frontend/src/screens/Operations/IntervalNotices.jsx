import { runningBans } from '@leafwall/core/spraying/intervals.js';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { useRecords } from '../../hooks/data/useRecords';
import { usePlot } from '../../hooks/plots/usePlot';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { banText } from './banText';
import WorkNotices from './WorkNotices';

const isPlannedHarvest = ({ type, status }) => type === 'harvest' && status === 'planned';

function unknownText({ entryUnknownSince: entry, harvestUnknownSince: harvest }, t, format) {
  const since = (key, day) => day && t(key, { day: format.day(day) });
  if (entry === harvest) return since('operations.unknown.both', entry);
  return [since('operations.unknown.reentry', entry), since('operations.unknown.harvest', harvest)]
    .filter(Boolean)
    .join(' ');
}

/** What the plot's sprays forbid now: entering it, harvesting it, and harvests planned too soon. */
export default function IntervalNotices({ withClashes = true }) {
  const { t } = useTranslation();
  const format = useFormat();
  const plot = usePlot();
  const { records: operations, loading, failure } = useRecords('operations', plot.id);
  const bans = runningBans(operations, plot.timeZone, useNow());
  const titleOf = (ban) => banText(ban, bans[ban], { timeZone: plot.timeZone, t, format });
  const unknown = unknownText(bans, t, format);
  const harvests = withClashes ? operations.filter(isPlannedHarvest) : [];

  return (
    <>
      {(loading || failure) && (
        <NoticeBox tone="caution" message={t('operations.unknown.sprays')} />
      )}
      {bans.noEntryUntil && (
        <NoticeBox tone="danger" icon="hand-left-outline" title={titleOf('noEntryUntil')} />
      )}
      {bans.harvestFrom && (
        <NoticeBox tone="caution" icon="basket-outline" title={titleOf('harvestFrom')} />
      )}
      {Boolean(unknown) && (
        <NoticeBox tone="neutral" icon="help-circle-outline" message={unknown} />
      )}
      {harvests.map((harvest) => (
        <WorkNotices key={harvest.id} operations={[harvest]} />
      ))}
    </>
  );
}
