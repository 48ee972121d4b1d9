import { hasPassed } from '@leafwall/core/time/hours.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/content/Icon';
import Words from '../../components/content/Words';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import { dayReadings, READING_ICONS, spokenReadings } from './readings';
import SprayStrip from './SprayStrip';

const SMALL_READINGS = ['rainMm', 'windMs', 'rhPct', 'leafWetMin'];
const AXIS_HOURS = ['00', '06', '12', '18'];
const HOURS_PER_LABEL = 6;

function HourAxis({ hourCount }) {
  const format = useFormat();
  // Clocks change at night, so the first stretch takes the extra or the missing hour.
  const firstStretch = hourCount - HOURS_PER_LABEL * (AXIS_HOURS.length - 1);
  return (
    <View style={styles.axis}>
      {AXIS_HOURS.map((label, position) => (
        <Words
          key={label}
          variant="badge"
          style={{ flex: position ? HOURS_PER_LABEL : firstStretch }}
        >
          {format.hour12 ? format.timeOfDay(`${label}:00`) : label}
        </Words>
      ))}
    </View>
  );
}

export default function DayRow({ name, hours, now, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();

  if (!hours) {
    return (
      <View style={styles.day}>
        <Words variant="heading">{name}</Words>
        <Words variant="caption">{t('weather.noForecastForDay')}</Words>
      </View>
    );
  }

  const readings = dayReadings(hours, format);
  const good = hours.filter((hour) => hour.rating === 'green' && !hasPassed(hour, now));
  const label = [
    name,
    t('weather.goodHours', { count: good.length }),
    spokenReadings((reading) => readings[reading], t),
  ].join(', ');

  return (
    <Touchable label={label} onPress={onPress} style={styles.day}>
      <View style={styles.pair}>
        <Words variant="heading" style={styles.name}>
          {name}
        </Words>
        <Words variant="label">{readings.tempC}</Words>
        <Icon name="chevron-forward" size={16} color={palette.outline} />
      </View>
      <View style={styles.readings}>
        {SMALL_READINGS.map((reading) => (
          <View key={reading} style={styles.pair}>
            <Icon name={READING_ICONS[reading]} size={16} color={palette.outline} />
            <Words variant="caption">{readings[reading]}</Words>
          </View>
        ))}
      </View>
      <View>
        <SprayStrip hours={hours} now={now} />
        <HourAxis hourCount={hours.length} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.edge },
  pair: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flex: 1 },
  axis: { flexDirection: 'row' },
  readings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
});
