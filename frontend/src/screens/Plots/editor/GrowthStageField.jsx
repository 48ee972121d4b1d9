import { GROWTH_STAGES } from '@leafwall/core/records/enums.js';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../../components/forms/ChoiceField';

export default function GrowthStageField() {
  const { t } = useTranslation();
  return (
    <ChoiceField
      name="growthStage"
      label={t('plots.field.growthStage')}
      hint={t('plots.editor.growthStageHint')}
      options={GROWTH_STAGES}
      labelOf={(stage) => t(`terms.growthStage.${stage}`)}
      clearable
    />
  );
}
