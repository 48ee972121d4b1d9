import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCAN_PHOTOS } from '@leafwall/core/records/limits.js';
import ActionButton from '../../../components/buttons/ActionButton';
import IconButton from '../../../components/buttons/IconButton';
import { palette, tones } from '../../../constants/colors';
import { radius, space } from '../../../constants/metrics';

const ICONS = { auto: 'play', manual: 'camera', film: 'videocam', stop: 'stop' };

/** `job` is the capture method that the button starts, or 'stop'. */
function Shutter({ job, ...buttonProps }) {
  const { t } = useTranslation();
  const { mark, tint } = job === 'stop' ? tones.danger : tones.good;
  return (
    <IconButton
      icon={ICONS[job]}
      size={28}
      color={palette.surface}
      label={t(`scans.shutter.${job}`)}
      style={[styles.shutter, { backgroundColor: mark, borderColor: tint }]}
      {...buttonProps}
    />
  );
}

/** Discard, the shutter and Finish. `onStart` is null until the camera is ready. */
export default function ShutterRow({
  method,
  phase,
  photoCount,
  onStart,
  onStop,
  onFinish,
  onDiscard,
}) {
  const { t } = useTranslation();
  const enough = photoCount >= SCAN_PHOTOS.min;
  const canStart = onStart && phase === 'idle' && photoCount < SCAN_PHOTOS.max;

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {photoCount > 0 && phase === 'idle' && (
          <ActionButton
            kind="destroy"
            label={t('scans.discard.action')}
            pinned
            onPress={onDiscard}
            style={styles.button}
          />
        )}
      </View>
      {phase === 'capturing' && method !== 'manual' ? (
        <Shutter job="stop" onPress={onStop} />
      ) : (
        <Shutter job={method} disabled={!canStart} onPress={onStart} />
      )}
      <View style={styles.side}>
        <ActionButton
          label={t('scans.finish')}
          kind={enough ? 'solid' : 'tinted'}
          disabled={!enough || phase === 'saving'}
          pinned
          onPress={onFinish}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  side: { flex: 1 },
  button: { paddingHorizontal: 0 },
  shutter: { width: 72, height: 72, borderRadius: radius.pill, borderWidth: 6 },
});
