import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/content/Icon';
import Words from '../../components/content/Words';
import StatusPill from '../../components/status/StatusPill';
import { palette } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import { RATINGS, reasonsText } from './ratings';
import { hourReadings, READING_ICONS } from './readings';

const BESIDE_TEMPERATURE = ['rhPct', 'windMs', 'rainMm', 'leafWetMin'];

export default function NowBanner({ hour }) {
  const { t } = useTranslation();
  const format = useFormat();
  const readings = hourReadings(hour, format);
  const { tone, icon } = RATINGS[hour.rating];
  return (
    <View style={styles.banner}>
      <View style={styles.now}>
        <Words variant="label" color={palette.skyText}>
          {t('weather.now')}
        </Words>
        <Words variant="banner" color={palette.surface} aria-label={readings.tempC.text}>
          {readings.tempC.figure}
          <Words variant="title" color={palette.surface}>
            {readings.tempC.unit}
          </Words>
        </Words>
        <StatusPill tone={tone} icon={icon} label={t(`weather.rating.${hour.rating}`)} />
      </View>
      <View style={styles.readings}>
        {BESIDE_TEMPERATURE.map((name) => (
          <View key={name} accessible style={styles.reading}>
            <Icon name={READING_ICONS[name]} size={16} color={palette.skyText} />
            <Words variant="caption" color={palette.skyText} style={styles.name}>
              {t(`weather.reading.${name}`)}
            </Words>
            <Words variant="label" color={palette.surface}>
              {readings[name].text}
            </Words>
          </View>
        ))}
      </View>
      <Words variant="caption" color={palette.skyText} style={styles.reasons}>
        {reasonsText(hour, t, format)}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    rowGap: space.md,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: palette.sky,
  },
  now: { maxWidth: '100%' },
  readings: { flexGrow: 1, flexBasis: 170, gap: space.sm },
  reading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  reasons: { width: '100%' },
});
