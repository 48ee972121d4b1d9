import { useTranslation } from 'react-i18next';
import SkyBanner from '../../components/content/SkyBanner';
import Words from '../../components/content/Words';
import StatusPill from '../../components/status/StatusPill';
import { palette } from '../../constants/colors';
import { useFormat } from '../../hooks/useFormat';
import { RATINGS, reasonsText } from './ratings';
import { hourReadings, READING_ICONS } from './readings';

const BESIDE_TEMPERATURE = ['rhPct', 'windMs', 'rainMm', 'leafWetMin'];

export default function NowBanner({ hour }) {
  const { t } = useTranslation();
  const format = useFormat();
  const readings = hourReadings(hour, format);
  const { tone, icon } = RATINGS[hour.rating];
  const facts = BESIDE_TEMPERATURE.map((name) => ({
    icon: READING_ICONS[name],
    name: t(`weather.reading.${name}`),
    value: readings[name].text,
  }));
  return (
    <SkyBanner facts={facts} footnote={reasonsText(hour, t, format)}>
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
    </SkyBanner>
  );
}
