import { useTranslation } from 'react-i18next';
import MeasureField from '../../../components/forms/MeasureField';
import SideBySide from '../../../components/layout/SideBySide';

export default function SpacingFields() {
  const { t } = useTranslation();
  return (
    <SideBySide>
      <MeasureField
        name="rowSpacingM"
        quantity="length"
        label={t('plots.field.rowSpacing')}
        hint={t('plots.editor.rowSpacingHint')}
      />
      <MeasureField
        name="plantSpacingM"
        quantity="length"
        label={t('plots.field.plantSpacing')}
        hint={t('plots.editor.plantSpacingHint')}
      />
    </SideBySide>
  );
}
