import { useField, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

function errorOf(schema, value) {
  try {
    schema.validateSync(value);
    return undefined;
  } catch ({ errors }) {
    return errors[0];
  }
}

/**
 * One Formik field. Its error shows after blur or submit, in the user's language;
 * `rangeText` puts a range's `{ min, max }` into the field's own unit. A field that comes and
 * goes brings its own `schema`, which binds only while it is shown.
 */
export function useFormField(name, { rangeText = (range) => range, schema } = {}) {
  const { t } = useTranslation();
  const { submitCount } = useFormikContext();
  const validate = schema && ((fieldValue) => errorOf(schema, fieldValue));
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField({ name, validate });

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
