import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Words from '../../components/content/Words';
import SideBySide from '../../components/layout/SideBySide';
import FailureNotice from '../../components/status/FailureNotice';
import { usePhotoChoice } from '../../hooks/diagnosis/usePhotoChoice';
import CameraPanel from './CameraPanel';

/** Camera and gallery. Before the `first` photo they are the screen's main action. */
export default function PhotoButtons({ first, onChosen }) {
  const { t } = useTranslation();
  const { pickFromGallery, keepTaken, busy, failure } = usePhotoChoice(onChosen);
  const [cameraOpen, setCameraOpen] = useState(false);

  return (
    <>
      <SideBySide>
        <ActionButton
          label={t('diagnosis.camera')}
          icon="camera-outline"
          kind={first ? 'solid' : 'tinted'}
          disabled={busy}
          onPress={() => setCameraOpen(true)}
        />
        <ActionButton
          label={t('diagnosis.gallery')}
          icon="images-outline"
          kind="tinted"
          disabled={busy}
          onPress={pickFromGallery}
        />
      </SideBySide>
      {first && <Words variant="caption">{t('diagnosis.photoTip')}</Words>}
      <FailureNotice failure={failure} />
      {cameraOpen && <CameraPanel onTaken={keepTaken} onClose={() => setCameraOpen(false)} />}
    </>
  );
}
