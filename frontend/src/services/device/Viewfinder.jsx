import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { focal35mmOf } from './focalLength';

const JPEG_QUALITY = 0.9;
// Android would use the whole sensor, which is too slow for a walk. iOS offers no smaller 4:3 size.
const PICTURE_SIZE = Platform.select({ android: '2048x1536' });

/**
 * The live camera, for a `single` photo, a `series` or a `film`. iOS crops each photo to the shape
 * of this view. `lineUpWith` is an earlier photo, laid faintly over the picture.
 */
export default function Viewfinder({
  ref,
  mode = 'single',
  lineUpWith,
  onReady,
  onFailure,
  style,
}) {
  const view = useRef(null);
  const filming = mode === 'film';

  useImperativeHandle(ref, () => ({
    /** Null if the camera has no picture to give. */
    async takePhoto() {
      const picture = await view.current?.takePictureAsync({
        exif: true,
        quality: JPEG_QUALITY,
        shutterSound: mode === 'single',
      });
      if (!picture) return null;
      const { uri, width, height, exif } = picture;
      return { uri, width, height, focal35mm: focal35mmOf(exif) };
    },
    /** Resolves with the film once it is stopped, runs out of time or is interrupted. */
    film: ({ maxSeconds }) => view.current.recordAsync({ maxDuration: maxSeconds }),
    stopFilming: () => filming && view.current?.stopRecording(),
  }));

  return (
    <View style={style}>
      <CameraView
        ref={view}
        mode={filming ? 'video' : 'picture'}
        pictureSize={filming ? undefined : PICTURE_SIZE}
        animateShutter={mode === 'single'}
        mute
        videoQuality="1080p"
        // Stabilising warps each frame differently, and a scan needs one lens throughout.
        videoStabilizationMode="off"
        onCameraReady={onReady}
        onMountError={() => onFailure?.(new Refusal('scans.cameraUnavailable'))}
        style={StyleSheet.absoluteFill}
      />
      {lineUpWith?.uri && (
        <Image aria-hidden source={{ uri: lineUpWith.uri }} style={styles.faint} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  faint: { flex: 1, opacity: 0.35 },
});
