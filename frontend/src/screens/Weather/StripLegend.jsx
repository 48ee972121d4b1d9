import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Words from '../../components/content/Words';
import { palette, tones } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { RATINGS } from './ratings';

const SWATCH_HEIGHT = 16;

function Entry({ label, color, barShare }) {
  return (
    <View style={styles.entry}>
      <View style={[styles.swatch, { height: SWATCH_HEIGHT * barShare, backgroundColor: color }]} />
      <Words variant="caption">{label}</Words>
    </View>
  );
}

export default function StripLegend({ trusted }) {
  const { t } = useTranslation();
  const shown = [trusted ? 'green' : 'unsure', 'amber', 'red'];
  return (
    <View style={styles.legend}>
      {shown.map((rating) => (
        <Entry
          key={rating}
          label={t(`weather.rating.${rating}`)}
          color={tones[RATINGS[rating].tone].mark}
          barShare={RATINGS[rating].barShare}
        />
      ))}
      <Entry label={t('weather.night')} color={palette.edge} barShare={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  swatch: { width: 10, borderRadius: 2 },
});
