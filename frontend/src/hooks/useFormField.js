import { useField, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

/**
 * One Formik field. Its error shows after blur or submit, in the user's language;
 * `rangeText` puts a range's `{ min, max }` into the field's own unit.
 */
export function useFormField(name, rangeText = (range) => range) {
  const { t } = useTranslation();
  const { submitCount } = useFormikContext();
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField(name);

  function errorText({ key = 'forms.invalid', min, max, ...values }) {
    const range = min === undefined ? {} : rangeText({ min, max });
    return t(key, { ...values, ...range });
  }

  return {
    value,
    setValue,
    touch: () => setTouched(true),
    error: error && (touched || submitCount > 0) ? errorText(error) : null,
  };
}
