import { isHealthy } from '@leafwall/core/diagnosis/coverage.js';
import { whyNoSpray } from '@leafwall/core/diagnosis/nextSteps.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import MeterBar from '../../components/status/MeterBar';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import DoseLink from './DoseLink';

export default function CandidateCard({ disease, probability, leading, onDose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = t(`diseases.${disease}.name`);
  const noSpray = whyNoSpray(disease);
  return (
    <Panel title={name} style={[styles.card, leading && styles.leading]}>
      <MeterBar
        share={probability}
        text={format.measure('percent', 100 * probability, 1)}
        label={t('diagnosis.probabilityOf', { name })}
        color={leading ? palette.leaf : palette.outline}
      />
      <Words>
        {t(isHealthy(disease) ? 'diagnosis.healthy' : `diseases.${disease}.description`)}
      </Words>
      {noSpray && <Words variant="label">{t(`diagnosis.noDose.${noSpray}`)}</Words>}
      {onDose && <DoseLink disease={disease} name={name} onDose={onDose} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  leading: { borderColor: palette.action },
});
