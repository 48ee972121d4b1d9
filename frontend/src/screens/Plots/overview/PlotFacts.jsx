import { formOf } from '@leafwall/core/canopy/plotForm.js';
import { M2_PER_HA } from '@leafwall/core/geo/area.js';
import { useTranslation } from 'react-i18next';
import FactRow from '../../../components/content/FactRow';
import Panel from '../../../components/layout/Panel';
import { useFormat } from '../../../hooks/useFormat';
import { cropText } from '../cropText';

export default function PlotFacts({ plot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { rowOrientation, growthStage } = plot;
  const plants = (plot.areaHa * M2_PER_HA) / (plot.rowSpacingM * plot.plantSpacingM);

  return (
    <Panel icon="information-circle-outline" title={t('plots.overview.facts')}>
      <FactRow name={t('plots.field.name')} value={plot.name} />
      <FactRow name={t('plots.field.parcelRef')} value={plot.parcelRef} />
      <FactRow name={t('plots.field.crop')} value={cropText(plot, t)} />
      <FactRow name={t('plots.field.variety')} value={plot.variety} />
      <FactRow name={t('plots.field.area')} value={format.measure('area', plot.areaHa)} />
      <FactRow
        name={t('plots.field.rowSpacing')}
        value={format.measure('length', plot.rowSpacingM)}
      />
      <FactRow
        name={t('plots.field.plantSpacing')}
        value={format.measure('length', plot.plantSpacingM)}
      />
      <FactRow name={t('canopy.form.label')} value={t(`canopy.form.name.${formOf(plot)}`)} />
      <FactRow name={t('plots.field.plants')} value={format.number(plants)} />
      <FactRow
        name={t('plots.field.rowOrientation')}
        value={rowOrientation && t(`terms.rowOrientation.${rowOrientation}`)}
      />
      <FactRow name={t('plots.field.plantingYear')} value={plot.plantingYear} />
      <FactRow
        name={t('plots.field.growthStage')}
        value={growthStage && t(`terms.growthStage.${growthStage}`)}
      />
      <FactRow name={t('plots.field.timeZone')} value={plot.timeZone.replaceAll('_', ' ')} />
    </Panel>
  );
}
