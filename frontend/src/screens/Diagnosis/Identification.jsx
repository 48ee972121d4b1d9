import { useTranslation } from 'react-i18next';
import BusyState from '../../components/status/BusyState';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { useIdentification } from '../../hooks/diagnosis/useIdentification';
import Answer from './Answer';
import FieldChecks from './FieldChecks';
import GapNotice from './GapNotice';

/** The answer for a photo that is not saved yet. */
export default function Identification({ photo, subject, onDose, onConfirm }) {
  const { t } = useTranslation();
  const { result, failure, online, unanswered, retry } = useIdentification(photo.uri, subject);
  const again = failure && { label: t('common.retry'), onPress: retry };

  if (!online || unanswered) {
    return (
      <>
        <NoticeBox
          tone="caution"
          icon="cloud-offline-outline"
          message={t(online ? 'diagnosis.noAnswer' : 'diagnosis.offline')}
          action={again}
        />
        <GapNotice subject={subject} />
      </>
    );
  }
  if (failure) return <FailureNotice failure={failure} action={again} />;
  if (!result) return <BusyState message={t('diagnosis.identifying')} />;
  return (
    <>
      <Answer result={result} onDose={onDose} />
      <FieldChecks
        candidates={result.candidates}
        capturedAt={photo.capturedAt}
        confirmLabel={t('diagnosis.check.confirmAndSave')}
        onConfirm={onConfirm}
      />
    </>
  );
}
