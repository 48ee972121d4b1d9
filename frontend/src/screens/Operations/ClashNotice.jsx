import { operationDay } from '@leafwall/core/spraying/intervals.js';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { useFormat } from '../../hooks/useFormat';

export default function ClashNotice({ clash }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!clash) return null;
  const message = t('operations.clash', {
    harvest: format.day(operationDay(clash.harvest), 'short'),
    spray: format.day(operationDay(clash.spray), 'short'),
    safe: format.day(clash.safeFrom),
  });
  return <NoticeBox tone="danger" message={message} />;
}
