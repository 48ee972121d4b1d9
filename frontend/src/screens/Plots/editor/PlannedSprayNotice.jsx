import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../../../components/status/NoticeBox';
import { useRecords } from '../../../hooks/data/useRecords';
import { changesCanopy } from './plantingChanges';

/** Scans follow a corrected spacing or form, but a dose that was saved from one does not. */
export default function PlannedSprayNotice({ plots }) {
  const { t } = useTranslation();
  const { values } = useFormikContext();
  const { records: operations } = useRecords('operations');
  const changedIds = new Set(
    plots.filter((plot) => changesCanopy(plot, values)).map(({ id }) => id),
  );
  const dosed = operations.filter(
    ({ plotId, status, doseCalcId }) =>
      changedIds.has(plotId) && status === 'planned' && doseCalcId,
  );

  if (dosed.length === 0) return null;
  return (
    <NoticeBox tone="caution" message={t('plots.editor.dosesStay', { count: dosed.length })} />
  );
}
