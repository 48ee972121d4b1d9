import { ROW_ORIENTATIONS } from '@leafwall/core/records/enums.js';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../../components/forms/ChoiceField';
import FormChoice from '../../../components/forms/FormChoice';
import FormField from '../../../components/forms/FormField';
import NumberField from '../../../components/forms/NumberField';
import Panel from '../../../components/layout/Panel';
import SideBySide from '../../../components/layout/SideBySide';
import { usePlot } from '../../../hooks/plots/usePlot';
import GrowthStageField from './GrowthStageField';
import PlannedSprayNotice from './PlannedSprayNotice';
import SpacingFields from './SpacingFields';

export default function PlantingPanel() {
  const { t } = useTranslation();
  const plot = usePlot();
  const optional = t('plots.editor.optional');
  return (
    <Panel icon="grid-outline" title={t('plots.editor.planting')}>
      <SpacingFields />
      {plot && <PlannedSprayNotice plots={[plot]} />}
      <FormChoice />
      <SideBySide>
        <FormField
          name="variety"
          label={t('plots.field.variety')}
          placeholder={optional}
          autoCapitalize="words"
        />
        <NumberField
          name="plantingYear"
          label={t('plots.field.plantingYear')}
          placeholder={optional}
          inputMode="numeric"
        />
      </SideBySide>
      <ChoiceField
        name="rowOrientation"
        label={t('plots.field.rowOrientation')}
        options={ROW_ORIENTATIONS}
        labelOf={(orientation) => t(`terms.rowOrientation.${orientation}`)}
        clearable
      />
      <GrowthStageField />
    </Panel>
  );
}
