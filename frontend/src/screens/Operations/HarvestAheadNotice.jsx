import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { useRecords } from '../../hooks/data/useRecords';
import { usePlot } from '../../hooks/plots/usePlot';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { harvestAheadWarning } from './clashWarnings';

export default function HarvestAheadNotice({ day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const plot = usePlot();
  const { records: operations } = useRecords('operations', plot.id);
  const warning = harvestAheadWarning(day, { operations, plot, now, t, format });
  return warning && <NoticeBox {...warning} />;
}
