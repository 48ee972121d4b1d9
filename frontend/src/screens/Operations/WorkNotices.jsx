import { missingFromRecord } from '@leafwall/core/spraying/sprayRecord.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { useLabelWarnings } from '../../hooks/spraying/useLabelWarnings';
import { useWorkByPlot } from '../../hooks/spraying/useWorkByPlot';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { clashWarnings } from './clashWarnings';
import { mergeNotices } from './plotNames';

function missingWarnings(operation, t) {
  const missing = operation.status === 'done' ? missingFromRecord(operation) : [];
  const fields = missing.map((field) => t(`operations.field.${field}`)).join(', ');
  return fields ? [{ tone: 'caution', message: t('operations.missing', { fields }) }] : [];
}

/** The warnings about operations, saved or not, each on its own plot. */
export default function WorkNotices({ operations }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { plotOf, operationsOf } = useWorkByPlot();
  const labelWarnings = useLabelWarnings();

  const notices = useMemo(() => {
    const warnings = operations.filter(plotOf).flatMap((operation) => {
      const plot = plotOf(operation);
      return [
        ...clashWarnings(operation, { operations: operationsOf(plot), plot, now, t, format }),
        ...labelWarnings(operation, plot, operationsOf(plot)),
        ...missingWarnings(operation, t),
      ].map((warning) => ({ ...warning, plot }));
    });
    return mergeNotices(warnings, operations.length, t);
  }, [operations, plotOf, operationsOf, labelWarnings, now, t, format]);

  return notices.map((notice) => <NoticeBox key={notice.message} {...notice} />);
}
