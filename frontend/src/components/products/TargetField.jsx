import { targetNamed, targetText } from '@leafwall/core/spraying/targets.js';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import FormField from '../forms/FormField';

/** A target as text. One that names a risk model is held as its id, so that cover counts it. */
export default function TargetField({ name }) {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField(name);
  return (
    <FormField
      name={name}
      label={t('products.field.target')}
      value={targetText(t, value ?? '')}
      onChangeText={(text) => setValue(targetNamed(t, text))}
    />
  );
}
