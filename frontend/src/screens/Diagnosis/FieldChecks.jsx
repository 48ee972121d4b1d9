import { isHealthy } from '@leafwall/core/diagnosis/coverage.js';
import { RECENT_DAYS } from '@leafwall/core/diagnosis/recentWeather.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import TextLink from '../../components/buttons/TextLink';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import FailureNotice from '../../components/status/FailureNotice';
import StatusPill from '../../components/status/StatusPill';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useRecentWeather } from '../../hooks/diagnosis/useRecentWeather';
import { useAction } from '../../hooks/useAction';

function FieldCheck({ disease, weather, confirmed, action }) {
  const { t } = useTranslation();
  const name = t(`diseases.${disease}.name`);
  return (
    <View style={styles.check}>
      <Words variant="label">{name}</Words>
      {confirmed && (
        <StatusPill tone="info" icon="checkmark-circle" label={t('diagnosis.check.confirmed')} />
      )}
      <Words>
        {t(isHealthy(disease) ? 'diagnosis.check.healthy' : `diseases.${disease}.check`)}
      </Words>
      {weather && (
        <StatusPill
          tone={weather === 'favoured' ? 'caution' : 'neutral'}
          icon="partly-sunny-outline"
          label={t(`diagnosis.weather.${weather}`)}
        />
      )}
      {action && (
        <TextLink {...action} aria-label={`${action.label}: ${name}`} style={styles.link} />
      )}
    </View>
  );
}

/**
 * What tells the candidates apart on the plant. With `onConfirm`, a tap hands it the disease that
 * the user found, or null when they take that back.
 */
export default function FieldChecks({
  candidates,
  capturedAt,
  confirmedDisease,
  confirmLabel,
  onConfirm,
}) {
  const { t } = useTranslation();
  const weatherFor = useRecentWeather(capturedAt);
  const confirmation = useAction(onConfirm);
  if (candidates.length === 0) return null;

  const actionFor = (disease) =>
    disease === confirmedDisease
      ? { label: t('diagnosis.check.undo'), onPress: () => confirmation.run(null) }
      : { label: confirmLabel, onPress: () => confirmation.run(disease) };

  return (
    <Panel icon="search-outline" title={t('diagnosis.check.title')}>
      {candidates.map(({ disease }) => (
        <FieldCheck
          key={disease}
          disease={disease}
          weather={weatherFor(disease)}
          confirmed={disease === confirmedDisease}
          action={onConfirm && actionFor(disease)}
        />
      ))}
      <FailureNotice failure={confirmation.failure} />
      {candidates.some(({ disease }) => weatherFor(disease) === 'notFavoured') && (
        <Words variant="caption">{t('diagnosis.weather.limit', { days: RECENT_DAYS })}</Words>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  check: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1, borderColor: palette.rule },
  link: { alignSelf: 'flex-start', marginVertical: -space.sm },
});
