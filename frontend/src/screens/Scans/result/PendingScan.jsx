import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/buttons/ActionButton';
import Panel from '../../../components/layout/Panel';
import ScrollPage from '../../../components/layout/ScrollPage';
import PlaceNotice from '../../../components/map/PlaceNotice';
import FailureNotice from '../../../components/status/FailureNotice';
import NoticeBox from '../../../components/status/NoticeBox';
import StageTrail from '../../../components/status/StageTrail';
import { useSyncState } from '../../../hooks/data/useSyncState';
import { useUpload } from '../../../hooks/data/useUpload';
import { useNotificationAccess } from '../../../hooks/device/useNotificationAccess';
import { stageOf, PENDING_STAGES } from '../scanState';
import UploadProgress from '../UploadProgress';
import NewScanButton from './NewScanButton';

function waitOf(scan, upload, online) {
  if (scan.status === 'processing') return 'server';
  if (!upload) return 'otherPhone';
  return online ? 'upload' : 'connection';
}

/** A scan on its way: being uploaded, or being measured by the server. */
export default function PendingScan({ scan, plot, children }) {
  const { t } = useTranslation();
  const { online } = useSyncState();
  const upload = useUpload(scan.id);
  const notifications = useNotificationAccess();
  const uploading = scan.status === 'uploading';
  const wait = waitOf(scan, upload, online);
  const nameOf = (stage) =>
    stage === 'uploading' && wait === 'connection'
      ? t('scans.waitingForSignal')
      : t(`scans.stage.${stage}`);

  return (
    <ScrollPage>
      <Panel
        icon={uploading ? 'cloud-upload-outline' : 'cube-outline'}
        title={t(`terms.scanStatus.${scan.status}`)}
      >
        {uploading && upload && <UploadProgress upload={upload} />}
        <StageTrail
          stages={PENDING_STAGES.map(nameOf)}
          reached={PENDING_STAGES.indexOf(stageOf(scan))}
          waiting={!online || Boolean(upload?.failure)}
        />
      </Panel>
      {online && upload?.failure ? (
        <FailureNotice
          failure={upload.failure}
          action={{ label: t('common.retry'), onPress: upload.retry }}
        />
      ) : (
        <NoticeBox message={t(`scans.waiting.${wait}`)} />
      )}
      {notifications.access === 'undetermined' && (
        <ActionButton
          label={t('scans.result.notifyMe')}
          icon="notifications-outline"
          onPress={notifications.ask}
        />
      )}
      <PlaceNotice place={scan} plot={plot} />
      <NewScanButton kind="tinted" label={t('scans.result.scanAnother')} />
      {children}
    </ScrollPage>
  );
}
