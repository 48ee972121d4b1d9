import { formOf } from '@leafwall/core/canopy/plotForm.js';
import { PLOT_FORMS } from '@leafwall/core/records/enums.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../inputs/ChoiceGroup';

/** Hedge or separate trees. Until one is tapped, it follows the crop and spacing: as typed, or the `plot`'s. */
export default function FormChoice({ plot }) {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  const shown = formOf({ ...plot, ...values });
  return (
    <ChoiceGroup
      label={t('canopy.form.label')}
      hint={t(`canopy.form.hint.${shown}`)}
      options={PLOT_FORMS}
      labelOf={(form) => t(`canopy.form.name.${form}`)}
      value={shown}
      onChange={(form) => setFieldValue('form', form)}
    />
  );
}
