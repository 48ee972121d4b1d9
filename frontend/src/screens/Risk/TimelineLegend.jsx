import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Rect, Svg } from 'react-native-svg';
import Words from '../../components/content/Words';
import { palette, tones } from '../../constants/colors';
import { space } from '../../constants/metrics';

/** Marks that share a row differ in filling or outline, and not in colour alone. */
export const MARKS = {
  rain: { fill: tones.info.mark },
  uncovered: { fill: tones.danger.mark },
  covered: { fill: palette.surface, stroke: tones.danger.mark },
  high: { fill: tones.caution.tint, stroke: tones.caution.mark },
  spray: { fill: tones.good.text },
  cover: { fill: tones.good.tint, stroke: tones.good.mark },
  unknown: { fill: palette.surface, stroke: palette.outline, strokeDasharray: '3 2' },
};

export default function TimelineLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(MARKS).map(([name, mark]) => (
        <View key={name} style={styles.entry}>
          <Svg width={14} height={14}>
            {name === 'spray' ? (
              <Circle cx={7} cy={7} r={5} {...mark} />
            ) : (
              <Rect x={1} y={1} width={12} height={12} rx={2} {...mark} />
            )}
          </Svg>
          <Words variant="caption">{t(`risk.legend.${name}`)}</Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
