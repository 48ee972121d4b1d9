import { useTranslation } from 'react-i18next';
import LinkRow from '../../components/content/LinkRow';
import FailureNotice from '../../components/status/FailureNotice';
import { useErrorLog } from '../../hooks/data/useErrorLog';

/** Appears once there is an error to report. */
export default function ErrorLogRow() {
  const { t } = useTranslation();
  const { count, share } = useErrorLog();

  if (count === 0) return null;
  return (
    <>
      <LinkRow
        icon="bug-outline"
        title={t('sync.errorLog.share')}
        subtitle={t('sync.errorLog.count', { count })}
        onPress={share.run}
      />
      <FailureNotice failure={share.failure} />
    </>
  );
}
