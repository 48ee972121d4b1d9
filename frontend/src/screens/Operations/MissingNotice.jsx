import { missingFromRecord } from '@leafwall/core/spraying/sprayRecord.js';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';

export default function MissingNotice({ operation }) {
  const { t } = useTranslation();
  const missing = operation.status === 'done' ? missingFromRecord(operation) : [];
  if (missing.length === 0) return null;
  const fields = missing.map((field) => t(`operations.field.${field}`)).join(', ');
  return <NoticeBox tone="caution" message={t('operations.missing', { fields })} />;
}
