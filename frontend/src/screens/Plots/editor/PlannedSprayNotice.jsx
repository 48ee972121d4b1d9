import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../../../components/status/NoticeBox';
import { useRecords } from '../../../hooks/data/useRecords';

/** Scans follow a corrected row spacing, but a dose that was saved from one does not. */
export default function PlannedSprayNotice({ plot }) {
  const { t } = useTranslation();
  const [{ value: rowSpacingM }] = useField('rowSpacingM');
  const { records: operations } = useRecords('operations', plot.id);
  const dosed = operations.filter(({ status, doseCalcId }) => status === 'planned' && doseCalcId);

  if (rowSpacingM === plot.rowSpacingM || dosed.length === 0) return null;
  return (
    <NoticeBox tone="caution" message={t('plots.editor.dosesStay', { count: dosed.length })} />
  );
}
