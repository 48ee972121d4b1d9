import { isGoodFix, shortOfStartM } from '@leafwall/core/geo/walk.js';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import ActionButton from '../../../components/buttons/ActionButton';
import ScrollPage from '../../../components/layout/ScrollPage';
import BlankState from '../../../components/status/BlankState';
import NoticeBox from '../../../components/status/NoticeBox';
import StatusPill from '../../../components/status/StatusPill';
import { useConfirm } from '../../../hooks/useConfirm';
import { useFormat } from '../../../hooks/useFormat';
import BoundaryModal from './BoundaryModal';
import SketchPanel from './SketchPanel';
import { useBoundaryWalk } from './useBoundaryWalk';
import WalkMap from './WalkMap';

function SignalPill({ fix }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!fix)
    return <StatusPill tone="neutral" icon="locate-outline" label={t('plots.gps.searching')} />;
  const label = t('plots.gps.accuracy', { accuracy: format.measure('distance', fix.accuracyM) });
  return <StatusPill tone={isGoodFix(fix) ? 'good' : 'caution'} label={label} />;
}

function LocationDenied({ onRetry }) {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <BlankState
        icon="locate-outline"
        title={t('plots.walk.deniedTitle')}
        message={t('plots.walk.denied')}
        action={{
          icon: 'settings-outline',
          label: t('common.openSettings'),
          onPress: () => Linking.openSettings(),
        }}
      >
        <ActionButton kind="plain" label={t('common.retry')} onPress={onRetry} />
      </BlankState>
    </ScrollPage>
  );
}

function hintFor({ fix, locating }, recording) {
  if (!fix && !locating) return 'noSignal';
  if (fix && !isGoodFix(fix)) return 'weakSignal';
  return recording ? 'walking' : 'paused';
}

export default function BoundaryWalk({ start, holes, onChange, onConfirm, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { gps, track, stretches, corners, recording, toggle, undo } = useBoundaryWalk(
    start.corners,
    onChange,
  );
  // There is no background location, so a locked screen would leave a gap in the walk.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const startLabel = track.length > 0 ? t('plots.walk.resume') : t('plots.walk.start');

  async function finish(walked) {
    const leftM = shortOfStartM(track);
    const agreed =
      leftM === null ||
      (await confirm({
        title: t('plots.walk.short.title'),
        message: t('plots.walk.short.message', { distance: format.measure('distance', leftM) }),
        confirmLabel: t('plots.walk.short.confirm'),
        cancelLabel: t('plots.walk.short.cancel'),
      }));
    if (agreed) onConfirm(walked);
  }

  return (
    <BoundaryModal title={t('plots.walk.title')} onClose={onClose}>
      {gps.access === 'denied' ? (
        <LocationDenied onRetry={gps.askAgain} />
      ) : (
        <>
          <WalkMap track={track} stretches={stretches} corners={corners} fix={gps.fix} />
          <SketchPanel
            corners={corners}
            // Until the walk has gone round them, the plot's holes lie outside it.
            holes={recording ? [] : holes}
            hint={t(`plots.walk.hint.${hintFor(gps, recording)}`)}
            extra={
              <View>
                <SignalPill fix={gps.fix} />
              </View>
            }
            onUndo={undo}
            onConfirm={finish}
          >
            {stretches.length > 1 && (
              <NoticeBox
                tone="caution"
                message={t('plots.walk.gaps', { count: stretches.length - 1 })}
              />
            )}
            <ActionButton
              kind="tinted"
              icon={recording ? 'pause-outline' : 'walk-outline'}
              label={recording ? t('plots.walk.pause') : startLabel}
              onPress={toggle}
            />
          </SketchPanel>
        </>
      )}
    </BoundaryModal>
  );
}
