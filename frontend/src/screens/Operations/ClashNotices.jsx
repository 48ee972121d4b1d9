import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { useRecords } from '../../hooks/data/useRecords';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { clashWarnings } from './clashWarnings';

/** Warns where an operation, saved or not, meets a ban on entering or harvesting its plot. */
export default function ClashNotices({ operation, plot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { records: operations } = useRecords('operations', plot.id);
  return clashWarnings(operation, { operations, plot, now, t, format }).map((warning) => (
    <NoticeBox key={warning.message} {...warning} />
  ));
}
