import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { useSyncState } from '../../hooks/data/useSyncState';

/** The server writes the files, from the records that have reached it. */
export default function ConnectionNotice() {
  const { t } = useTranslation();
  const { online, unsentCount } = useSyncState();
  if (!online) return <NoticeBox tone="caution" message={t('exports.offline')} />;
  return unsentCount > 0 && <NoticeBox tone="caution" message={t('exports.unsent')} />;
}
