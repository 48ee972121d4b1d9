import { harvestAhead } from '@leafwall/core/spraying/intervals.js';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { useRecords } from '../../hooks/data/useRecords';
import { usePlot } from '../../hooks/plots/usePlot';
import { useFormat } from '../../hooks/useFormat';

/** For a spray on `day` whose pre-harvest interval is not known, so that no clash can be ruled out. */
export default function HarvestAheadNotice({ day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { records: operations } = useRecords('operations', usePlot().id);
  const ahead = harvestAhead(operations, day);
  if (!ahead) return null;
  const values = { harvest: format.day(ahead.harvestDay, 'short'), count: ahead.days };
  return (
    <NoticeBox
      tone="caution"
      icon="basket-outline"
      message={t('operations.harvestAhead', values)}
    />
  );
}
