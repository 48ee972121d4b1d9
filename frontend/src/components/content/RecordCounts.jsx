import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import FactRow from './FactRow';

/** A row for each kind of record in `counts`, unless it is known that there are none. */
export default function RecordCounts({ counts }) {
  const { t } = useTranslation();
  const format = useFormat();
  return Object.entries(counts)
    .filter(([, count]) => count !== 0)
    .map(([kind, count]) => (
      <FactRow key={kind} name={t(`records.kind.${kind}.name`)} value={format.number(count)} />
    ));
}
