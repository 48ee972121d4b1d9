import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CameraGate from '../../components/camera/CameraGate';
import BusyState from '../../components/status/BusyState';
import { usePlot } from '../../hooks/plots/usePlot';
import { useMarkerSide } from '../../hooks/scans/useMarkerSide';
import { useWalk } from '../../hooks/scans/useWalk';
import { useConfirm } from '../../hooks/useConfirm';
import WalkCamera from './capture/WalkCamera';
import WalkGuide from './capture/WalkGuide';

function GuideThenCamera({ navigation }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const plot = usePlot();
  const [label, setLabel] = useState(null);
  const walk = useWalk(plot, label);
  const marker = useMarkerSide();
  const [walking, setWalking] = useState(false);

  async function start(typed) {
    await marker.remember(typed.markerSideMm);
    setLabel(typed.label);
    setWalking(true);
  }

  async function finish() {
    const scanId = await walk.finish(marker.sideMm);
    if (navigation.isFocused()) navigation.replace('ScanResult', { plotId: plot.id, scanId });
  }

  async function discard() {
    const sure = await confirm({
      title: t('scans.discard.title'),
      message: t('scans.discard.message', { count: walk.photoCount }),
      confirmLabel: t('scans.discard.action'),
    });
    if (!sure) return;
    await walk.discard();
    setWalking(false);
  }

  if (walk.loading || marker.loading) return <BusyState message={t('scans.camera.opening')} />;
  if (walking) return <WalkCamera walk={walk} onFinish={finish} onDiscard={discard} />;
  return <WalkGuide walk={walk} markerSideMm={marker.sideMm} onStart={start} onDiscard={discard} />;
}

export default function ScanCaptureScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <CameraGate reason={t('scans.camera.reason')}>
      <GuideThenCamera navigation={navigation} />
    </CameraGate>
  );
}
