import { useTranslation } from 'react-i18next';
import BusyState from '../../components/status/BusyState';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { useIdentification } from '../../hooks/diagnosis/useIdentification';
import Answer from './Answer';
import GapNotice from './GapNotice';

export default function Identification({ uri, subject }) {
  const { t } = useTranslation();
  const { result, failure, offline, retry } = useIdentification(uri, subject);
  const again = failure && { label: t('common.retry'), onPress: retry };

  if (offline) {
    return (
      <>
        <NoticeBox
          tone="caution"
          icon="cloud-offline-outline"
          message={t('diagnosis.offline')}
          action={again}
        />
        <GapNotice subject={subject} />
      </>
    );
  }
  if (failure) return <FailureNotice failure={failure} action={again} />;
  if (!result) return <BusyState message={t('diagnosis.identifying')} />;
  return <Answer result={result} />;
}
