import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { useTranslation } from 'react-i18next';
import Words from '../../../components/content/Words';
import { palette, tones } from '../../../constants/colors';
import { radius } from '../../../constants/metrics';

const SIZE = { width: 320, height: 150 };
const FOLIAGE = { centreX: 130, top: 42, bottom: 114 };
const HALF_WIDTH = { hedge: 22, trees: 36 };

/** A row seen from its end, with the two lengths that the tape takes. */
export default function TapePicture({ form }) {
  const { t } = useTranslation();
  const { centreX, top, bottom } = FOLIAGE;
  const half = HALF_WIDTH[form];
  const [left, right] = [centreX - half, centreX + half];

  return (
    <View accessible role="img" aria-label={t('canopy.tape.picture')} style={styles.picture}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}>
        <Rect {...SIZE} fill={tones.info.tint} />
        <Rect y={134} {...SIZE} fill={tones.caution.tint} />
        <Line
          x1={centreX}
          x2={centreX}
          y1={100}
          y2={138}
          stroke={tones.caution.text}
          strokeWidth={6}
        />
        {form === 'trees' ? (
          <Circle cx={centreX} cy={(top + bottom) / 2} r={half} fill={palette.leaf} />
        ) : (
          <Rect
            x={left}
            y={top}
            width={2 * half}
            height={bottom - top}
            rx={14}
            fill={palette.leaf}
          />
        )}
        <G stroke={palette.ink} strokeWidth={2} strokeLinecap="round">
          <Path d={`M${left} 32H${right}M${left} 27v10M${right} 27v10`} />
          <Path d={`M184 ${top}V${bottom}M179 ${top}h10M179 ${bottom}h10`} />
        </G>
      </Svg>
      <Words variant="label" pinned centred style={styles.width}>
        {t('canopy.tape.width')}
      </Words>
      <Words variant="label" pinned style={styles.height}>
        {t('terms.measure.heightM')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: SIZE.width / SIZE.height,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  width: { position: 'absolute', top: '3%', left: 0, width: '81%' },
  height: { position: 'absolute', top: '45%', left: '61%' },
});
