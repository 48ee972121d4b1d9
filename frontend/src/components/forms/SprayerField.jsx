import { SPRAYERS } from '@leafwall/core/records/enums.js';
import { useTranslation } from 'react-i18next';
import ChoiceField from './ChoiceField';

export default function SprayerField(fieldProps) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      name="sprayerType"
      label={t('dose.sprayer')}
      options={SPRAYERS}
      labelOf={(sprayer) => t(`terms.sprayer.${sprayer}`)}
      {...fieldProps}
    />
  );
}
