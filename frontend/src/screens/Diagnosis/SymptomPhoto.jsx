import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import Touchable from '../../components/buttons/Touchable';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import { palette } from '../../constants/colors';
import { radius } from '../../constants/metrics';

/** The middle of the photo, and the whole of it on a tap. Without a `uri` it keeps its place. */
export default function SymptomPhoto({ uri }) {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Touchable
        label={t('diagnosis.enlarge')}
        disabled={!uri}
        onPress={() => setEnlarged(true)}
        style={styles.frame}
      >
        {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      </Touchable>
      {enlarged && (
        <SlideUpPanel title={t('diagnosis.photo')} onClose={() => setEnlarged(false)}>
          <Image
            alt={t('diagnosis.photo')}
            source={{ uri }}
            resizeMode="contain"
            style={styles.whole}
          />
        </SlideUpPanel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 200,
    borderRadius: radius.input,
    overflow: 'hidden',
    backgroundColor: palette.edge,
  },
  whole: {
    width: '100%',
    aspectRatio: 3 / 4,
    borderRadius: radius.input,
    backgroundColor: palette.forest,
  },
});
