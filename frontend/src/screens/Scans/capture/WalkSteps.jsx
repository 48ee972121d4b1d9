import { formOf } from '@leafwall/core/canopy/plotForm.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Words from '../../../components/content/Words';
import Panel from '../../../components/layout/Panel';
import { palette } from '../../../constants/colors';
import { radius, space } from '../../../constants/metrics';
import { useFormat } from '../../../hooks/useFormat';
import WalkPicture, { PICTURE } from './WalkPicture';

const WALK_M = 6;
/** Each step, and where its number stands on the picture. */
const STEPS = [
  { name: 'marker', spot: { left: '53%', top: '52%' } },
  { name: 'frame', spot: { left: '34%', top: '2%' } },
  { name: 'walk', spot: { left: '72%', top: '83%' } },
];

function StepNumber({ number, style }) {
  return (
    <View aria-hidden style={[styles.number, style]}>
      <Words variant="label" color={palette.lime} allowFontScaling={false}>
        {number}
      </Words>
    </View>
  );
}

export default function WalkSteps({ plot }) {
  const { t } = useTranslation();
  const distance = useFormat().measure('distance', WALK_M);
  const textOf = (step) =>
    step === 'walk' && formOf(plot) === 'trees'
      ? t('scans.guide.walkPastTrees', { count: Math.ceil(WALK_M / plot.plantSpacingM) })
      : t(`scans.guide.step.${step}`, { distance });
  return (
    <Panel>
      <View accessible role="img" aria-label={t('scans.guide.picture')} style={styles.picture}>
        <WalkPicture />
        {STEPS.map(({ name, spot }, index) => (
          <StepNumber key={name} number={index + 1} style={[styles.onPicture, spot]} />
        ))}
      </View>
      {STEPS.map(({ name }, index) => (
        <View key={name} style={styles.step}>
          <StepNumber number={index + 1} />
          <Words style={styles.words}>{textOf(name)}</Words>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: PICTURE.width / PICTURE.height,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.forest,
  },
  onPicture: { position: 'absolute' },
  step: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
