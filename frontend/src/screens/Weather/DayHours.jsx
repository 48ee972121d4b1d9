import { hasPassed } from '@leafwall/core/time/hours.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Words from '../../components/content/Words';
import Disclosure from '../../components/layout/Disclosure';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import HourRow, { HourHeadings } from './HourRow';

function HourTable({ hours, ...rowProps }) {
  return (
    <View>
      <HourHeadings />
      {hours.map((hour) => (
        <HourRow key={hour.time} hour={hour} {...rowProps} />
      ))}
    </View>
  );
}

export default function DayHours({ name, hours, now, timeZone, onClose }) {
  const { t } = useTranslation();
  const earlier = hours.filter((hour) => hasPassed(hour, now));
  return (
    <SlideUpPanel title={name} onClose={onClose}>
      <Words variant="caption">{t('weather.hoursHint')}</Words>
      {earlier.length > 0 && (
        <Disclosure label={t('weather.earlierHours')}>
          <HourTable hours={earlier} timeZone={timeZone} passed />
        </Disclosure>
      )}
      <HourTable hours={hours.slice(earlier.length)} timeZone={timeZone} />
    </SlideUpPanel>
  );
}
