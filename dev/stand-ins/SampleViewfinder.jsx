import { pause } from '@leafwall/frontend/src/utils/delay';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SCAN_PHOTOS } from '@leafwall/core/records/limits.js';
import TextLink from '@leafwall/frontend/src/components/buttons/TextLink';
import Words from '@leafwall/frontend/src/components/content/Words';
import { palette } from '@leafwall/frontend/src/constants/colors';
import { space } from '@leafwall/frontend/src/constants/metrics';
import { FRAME_GAP_SECONDS } from '@leafwall/frontend/src/services/capture/frameTimes';
import { sampleFilm } from './sampleFilm';

const byFileName = (a, b) => a.fileName.localeCompare(b.fileName, 'en', { numeric: true });

/**
 * Plays `samples`, or photos that the user picks, in place of a live camera. A series or a film
 * takes each photo once, from the one after `lineUpWith`, and ends with the last.
 */
export default function SampleViewfinder({ ref, samples, mode, lineUpWith, onReady, style }) {
  const [photos, setPhotos] = useState(samples);
  const [shown, setShown] = useState(lineUpWith?.number ?? 0);
  const position = useRef(shown);
  const filming = useRef(false);

  useEffect(() => {
    onReady?.();
  }, [onReady]);

  function moveTo(index) {
    position.current = index;
    setShown(index);
  }

  function takeAndStep() {
    const photo = photos[position.current] ?? null;
    if (photo && mode !== 'single') moveTo(position.current + 1);
    return photo;
  }

  useImperativeHandle(ref, () => ({
    takePhoto: async () => takeAndStep(),
    async film() {
      const frames = [];
      filming.current = true;
      while (filming.current && position.current < photos.length) {
        frames.push(takeAndStep());
        await pause(FRAME_GAP_SECONDS * 1000);
      }
      return sampleFilm(frames);
    },
    stopFilming() {
      filming.current = false;
    },
  }));

  async function pickPhotos() {
    const { canceled, assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: mode !== 'single',
    });
    if (canceled) return;
    setPhotos(assets.sort(byFileName));
    moveTo(0);
  }

  const source = photos === samples ? 'Sample photo' : 'Your photo';
  const nextStep = photos.length < SCAN_PHOTOS.min ? 'Too few photos.' : 'Tap Finish.';
  const ended = shown >= photos.length;
  return (
    <View style={[style, styles.frame]}>
      <Image source={{ uri: (photos[shown] ?? photos.at(-1)).uri }} style={styles.picture} />
      <View style={styles.strip}>
        <Words variant="caption" color={palette.surface} style={styles.caption}>
          {ended ? `End of the walk. ${nextStep}` : `${source} ${shown + 1}/${photos.length}`}
        </Words>
        {shown === 0 && (
          <TextLink
            label="Use mine"
            color={palette.lime}
            onPress={pickPhotos}
            style={styles.link}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  picture: { position: 'absolute', width: '100%', height: '100%' },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    backgroundColor: palette.ink,
  },
  caption: { flex: 1, paddingVertical: space.xs },
  link: { marginVertical: -space.md },
});
