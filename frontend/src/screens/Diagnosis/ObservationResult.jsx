import { useTranslation } from 'react-i18next';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { useRole } from '../../hooks/account/useRole';
import { useCallable } from '../../hooks/data/useCallable';
import { useRecordWriter } from '../../hooks/data/useRecordWriter';
import { useSyncState } from '../../hooks/data/useSyncState';
import { useUpload } from '../../hooks/data/useUpload';
import { useAction } from '../../hooks/useAction';
import { failureOf } from '../../utils/failureOf';
import Answer from './Answer';
import FieldChecks from './FieldChecks';

function SavedAnswer({ observation, onDose }) {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  const writer = useRecordWriter();
  const { id, candidates, capturedAt, confirmedDisease } = observation;
  const confirm = (disease) => writer.update('observations', id, { confirmedDisease: disease });
  return (
    <>
      <Answer result={observation} confirmedDisease={confirmedDisease} onDose={onDose} />
      <FieldChecks
        candidates={candidates}
        capturedAt={capturedAt}
        confirmedDisease={confirmedDisease}
        confirmLabel={t('diagnosis.check.confirm')}
        onConfirm={canEdit && confirm}
      />
    </>
  );
}

/** A saved observation's answer, or what it is still waiting for. */
export default function ObservationResult({ observation, onDose }) {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  const { online } = useSyncState();
  const upload = useUpload(observation.id);
  const call = useCallable();
  const diagnose = useAction(() => call('diagnoseObservation', { observationId: observation.id }));
  const retryBy = (onPress) => canEdit && { label: t('common.retry'), onPress };
  const stored = observation.error && failureOf(observation);
  const failure = diagnose.failure ?? stored;

  if (observation.status === 'identified')
    return <SavedAnswer observation={observation} onDose={onDose} />;
  if (upload?.failure)
    return <FailureNotice failure={upload.failure} action={retryBy(upload.retry)} />;
  if (upload && !online)
    return <NoticeBox icon="cloud-offline-outline" message={t('diagnosis.queued')} />;
  if (upload || diagnose.busy)
    return <NoticeBox icon="cloud-upload-outline" message={t('diagnosis.sending')} />;
  if (failure) return <FailureNotice failure={failure} action={retryBy(diagnose.run)} />;
  return (
    <NoticeBox
      icon="time-outline"
      message={t('diagnosis.waiting')}
      action={retryBy(diagnose.run)}
    />
  );
}
