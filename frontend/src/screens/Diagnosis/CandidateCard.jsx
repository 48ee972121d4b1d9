import { isHealthy } from '@leafwall/core/diagnosis/coverage.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import MeterBar from '../../components/status/MeterBar';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import DoseLink from './DoseLink';

export default function CandidateCard({ disease, probability, leading }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = t(`diseases.${disease}.name`);
  return (
    <Panel title={name} style={[styles.card, leading && styles.leading]}>
      <MeterBar
        share={probability}
        text={format.measure('percent', 100 * probability, 1)}
        label={t('diagnosis.probabilityOf', { name })}
        color={leading ? palette.leaf : palette.outline}
      />
      {isHealthy(disease) ? (
        <Words>{t('diagnosis.healthy')}</Words>
      ) : (
        <>
          <Words>{t(`diseases.${disease}.description`)}</Words>
          <DoseLink target={name} />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  leading: { borderColor: palette.action },
});
