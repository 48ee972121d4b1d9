import { formOf } from '@leafwall/core/canopy/plotForm.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../inputs/ChoiceGroup';

/** Hedge or separate trees. Until one is tapped, it follows the form's crop and plant spacing. */
export default function FormChoice() {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  const shown = formOf(values);
  return (
    <ChoiceGroup
      label={t('canopy.form.label')}
      hint={t(`canopy.form.hint.${shown}`)}
      options={['hedge', 'trees']}
      labelOf={(form) => t(`canopy.form.name.${form}`)}
      value={shown}
      onChange={(form) => setFieldValue('form', form)}
    />
  );
}
