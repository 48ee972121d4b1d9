import { useTranslation } from 'react-i18next';
import BlankState from '../../components/status/BlankState';
import BusyState from '../../components/status/BusyState';
import FailureState from '../../components/status/FailureState';

/** Why there is nothing to show yet: it is loading, it failed, or the phone is offline. */
export default function NoForecast({ forecast: { online, loading, failure, retry } }) {
  const { t } = useTranslation();
  if (failure) return <FailureState title={t('weather.none')} failure={failure} onRetry={retry} />;
  if (online || loading) return <BusyState message={t('weather.loading')} />;
  return (
    <BlankState
      icon="cloud-offline-outline"
      tone="caution"
      title={t('weather.none')}
      message={t('weather.needsConnection')}
    />
  );
}
