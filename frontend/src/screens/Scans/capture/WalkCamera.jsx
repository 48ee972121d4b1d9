import { useKeepAwake } from 'expo-keep-awake';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCAN_PHOTOS } from '@leafwall/core/records/limits.js';
import Words from '../../../components/content/Words';
import FailureNotice from '../../../components/status/FailureNotice';
import { palette } from '../../../constants/colors';
import { radius, space, TOUCH } from '../../../constants/metrics';
import { useKeptUri } from '../../../hooks/data/useKeptUri';
import { useFilmedFrames } from '../../../hooks/scans/useFilmedFrames';
import { useShutter } from '../../../hooks/scans/useShutter';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { methodsFor } from '../../../services/capture/captureMethods';
import { cueFor } from './cue';
import FrameGuides from './FrameGuides';
import MethodSwitch from './MethodSwitch';
import PhotoFrame from './PhotoFrame';
import ShutterRow from './ShutterRow';
import WalkStatus from './WalkStatus';

export default function WalkCamera({ walk, onFinish, onDiscard }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const insets = useSafeAreaInsets();
  const methods = methodsFor(walk.draft);
  const [chosenMethod, setMethod] = useState(null);
  const method = methods.includes(chosenMethod) ? chosenMethod : methods[0];
  const [cameraReady, setCameraReady] = useState(false);
  const [cameraFailure, setCameraFailure] = useState(null);
  const viewfinderRef = useRef(null);
  const shutter = useShutter(viewfinderRef, walk);
  const finish = useAction(() => shutter.stop().then(onFinish));
  // Releasing the screen fails, harmlessly, if the system has closed the window first.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const phase = finish.busy ? 'saving' : shutter.phase;
  const photoCount = walk.photoCount + useFilmedFrames(phase === 'capturing' && method === 'film');
  const paused = phase === 'idle' && method !== 'manual' && photoCount > 0;
  const lastPhoto = { number: photoCount, uri: useKeptUri(paused ? walk.lastPhotoPath : null) };

  return (
    <View style={styles.screen}>
      <View aria-live="polite" style={styles.cue}>
        <Words variant="label" color={palette.surface} pinned centred>
          {t(`scans.cue.${cueFor({ phase, method, photoCount })}`, { most: SCAN_PHOTOS.max })}
        </Words>
      </View>
      <PhotoFrame forFilm={method === 'film'}>
        <camera.Viewfinder
          ref={viewfinderRef}
          mode={method === 'film' ? 'film' : 'series'}
          lineUpWith={paused ? lastPhoto : null}
          onReady={() => setCameraReady(true)}
          onFailure={setCameraFailure}
          style={StyleSheet.absoluteFill}
        />
        <FrameGuides />
      </PhotoFrame>
      <View style={[styles.panel, { paddingBottom: insets.bottom + space.sm }]}>
        <FailureNotice
          failure={finish.failure ?? shutter.failure ?? cameraFailure}
          action={shutter.resumeFilm && { label: t('common.retry'), onPress: shutter.resumeFilm }}
        />
        <WalkStatus photoCount={photoCount} place={walk.place} locating={walk.locating} />
        <MethodSwitch
          allowed={phase === 'idle' ? methods : [method]}
          chosen={method}
          onChoose={setMethod}
        />
        <ShutterRow
          method={method}
          phase={phase}
          photoCount={walk.photoCount}
          onStart={cameraReady ? () => shutter.start(method) : null}
          onStop={shutter.stop}
          onFinish={finish.run}
          onDiscard={onDiscard}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.forest },
  cue: { minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: space.md },
  panel: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
});
