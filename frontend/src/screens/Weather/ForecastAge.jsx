import { hoursBetween } from '@leafwall/core/time/hours.js';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { useFailureText } from '../../hooks/useFailureText';
import { ageText } from './ageText';

/** Says how old the forecast on show is, whenever it is out of date or cannot be renewed. */
export default function ForecastAge({ forecast }) {
  const { t } = useTranslation();
  const textOf = useFailureText();
  const { weather, now, online, fresh, failure, retry } = forecast;
  if (online && fresh) return null;

  const waiting = online ? t('weather.updating') : t('weather.updatesOnline');
  return (
    <NoticeBox
      tone="caution"
      icon="time-outline"
      title={ageText(hoursBetween(weather.fetchedAt, now), t)}
      message={failure ? textOf(failure) : waiting}
      action={failure && { label: t('common.retry'), onPress: retry }}
    />
  );
}
