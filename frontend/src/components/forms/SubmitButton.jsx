import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import ActionButton from '../ActionButton';
import FailureNotice from '../FailureNotice';
import NoticeBox from '../NoticeBox';

export default function SubmitButton(buttonProps) {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, isValid, submitCount, status } = useFormikContext();
  return (
    <>
      <FailureNotice failure={status?.failure} />
      {submitCount > 0 && !isValid && <NoticeBox tone="danger" message={t('forms.checkFields')} />}
      <ActionButton busy={isSubmitting} onPress={submitForm} {...buttonProps} />
    </>
  );
}
