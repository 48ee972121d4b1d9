import { coverageOf, isHealthy } from '@leafwall/core/diagnosis/coverage.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import StatusPill from '../../components/status/StatusPill';
import { space } from '../../constants/metrics';

/** What the model can name on this plot. */
export default function KnownDiseases({ subject: { crop, species } }) {
  const { t } = useTranslation();
  const { taught } = coverageOf({ crop, species });
  if (taught.length === 0) return null;
  return (
    <Panel icon="school-outline" title={t('diagnosis.known.title')}>
      <View style={styles.names}>
        {taught
          .filter((disease) => !isHealthy(disease))
          .map((disease) => (
            <StatusPill
              key={disease}
              tone="neutral"
              icon="checkmark"
              label={t(`diseases.${disease}.name`)}
            />
          ))}
      </View>
      <Words variant="caption">{t('diagnosis.known.limit')}</Words>
    </Panel>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
