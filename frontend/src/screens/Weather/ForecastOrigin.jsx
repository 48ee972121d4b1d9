import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import TextLink from '../../components/buttons/TextLink';
import StatusPill from '../../components/status/StatusPill';
import { space } from '../../constants/metrics';

/** Credits the provider, or says that the weather is not real. */
export default function ForecastOrigin({ weather: { sample, credit } }) {
  const { t } = useTranslation();
  if (sample) return <StatusPill tone="info" label={t('weather.sample')} />;
  return (
    <TextLink
      role="link"
      label={t('weather.credit', { provider: credit.name })}
      onPress={() => Linking.openURL(credit.url)}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -space.md },
});
