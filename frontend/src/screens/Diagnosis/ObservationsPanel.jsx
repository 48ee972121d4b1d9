import { newestCaptureFirst } from '@leafwall/core/records/newestCaptureFirst.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import FailureNotice from '../../components/status/FailureNotice';
import { useRecords } from '../../hooks/data/useRecords';
import { usePlot } from '../../hooks/plots/usePlot';
import ObservationRow from './ObservationRow';

// Each row fetches its photo, so older ones wait until they are asked for.
const FIRST_ROWS = 3;
const MORE_ROWS = 10;

export default function ObservationsPanel() {
  const { t } = useTranslation();
  const { records, loading, failure, retry } = useRecords('observations', usePlot().id);
  const [rows, setRows] = useState(FIRST_ROWS);
  const newestFirst = [...records].sort(newestCaptureFirst);

  return (
    <Panel icon="leaf-outline" title={t('diagnosis.list.title')}>
      <FailureNotice failure={failure} action={{ label: t('common.retry'), onPress: retry }} />
      {records.length === 0 && !failure && (
        <Words>{loading ? t('diagnosis.list.loading') : t('diagnosis.list.empty')}</Words>
      )}
      {newestFirst.slice(0, rows).map((observation) => (
        <ObservationRow key={observation.id} observation={observation} />
      ))}
      {records.length > rows && (
        <ActionButton
          kind="plain"
          label={t('diagnosis.list.older', { older: records.length - rows })}
          onPress={() => setRows(rows + MORE_ROWS)}
        />
      )}
    </Panel>
  );
}
