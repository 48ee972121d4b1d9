import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useCameraAccess } from '../../hooks/device/useCameraAccess';
import BlankState from '../status/BlankState';
import BusyState from '../status/BusyState';

/** Shows `children` once the camera is allowed. If it is not, says the `reason` for needing it. */
export default function CameraGate({ reason, children }) {
  const { t } = useTranslation();
  const granted = useCameraAccess();

  if (granted) return children;
  if (granted === null) return <BusyState message={t('scans.camera.opening')} />;
  return (
    <BlankState
      icon="camera-outline"
      title={t('scans.camera.deniedTitle')}
      message={reason}
      action={{
        label: t('common.openSettings'),
        icon: 'settings-outline',
        onPress: () => Linking.openSettings(),
      }}
    />
  );
}
