import { Formik } from 'formik';
import { useRef } from 'react';

/**
 * Formik over a yup `schema`. `onSubmit` gets the cast values, once however fast the taps come.
 * If it throws, the form keeps what was typed and SubmitButton shows the cause.
 */
export default function Form({ schema, initialValues, onSubmit, children }) {
  const saving = useRef(false);

  async function submit(values, formik) {
    if (saving.current) return;
    saving.current = true;
    formik.setStatus(undefined);
    try {
      await onSubmit(schema.cast(values, { stripUnknown: true }), formik);
    } catch (failure) {
      formik.setStatus({ failure });
    } finally {
      saving.current = false;
    }
  }

  return (
    <Formik initialValues={initialValues} validationSchema={schema} onSubmit={submit}>
      {typeof children === 'function' ? children : <>{children}</>}
    </Formik>
  );
}
