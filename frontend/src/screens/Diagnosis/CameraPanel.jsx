import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionButton from '../../components/buttons/ActionButton';
import CameraGate from '../../components/camera/CameraGate';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import FailureNotice from '../../components/status/FailureNotice';
import { palette } from '../../constants/colors';
import { radius } from '../../constants/metrics';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

export default function CameraPanel({ onTaken, onClose }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const viewfinder = useRef(null);
  const [ready, setReady] = useState(false);
  const [startFailure, setStartFailure] = useState(null);

  const shutter = useAction(async () => {
    const photo = await viewfinder.current.takePhoto();
    if (!photo) return;
    await onTaken(photo);
    onClose();
  });

  const shutterButton = (
    <ActionButton
      label={t('diagnosis.takePhoto')}
      icon="camera-outline"
      busy={shutter.busy}
      onPress={shutter.run}
    />
  );

  return (
    <SlideUpPanel
      title={t('diagnosis.cameraTitle')}
      onClose={onClose}
      footer={ready && shutterButton}
    >
      <FailureNotice failure={startFailure ?? shutter.failure} />
      <CameraGate reason={t('diagnosis.cameraReason')}>
        <camera.Viewfinder
          ref={viewfinder}
          onReady={() => setReady(true)}
          onFailure={setStartFailure}
          style={styles.viewfinder}
        />
      </CameraGate>
    </SlideUpPanel>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 3 / 4,
    borderRadius: radius.input,
    overflow: 'hidden',
    backgroundColor: palette.forest,
  },
});
