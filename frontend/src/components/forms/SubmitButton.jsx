import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import ActionButton from '../buttons/ActionButton';
import FailureNotice from '../status/FailureNotice';
import NoticeBox from '../status/NoticeBox';

export default function SubmitButton(buttonProps) {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, isValid, submitCount, status } = useFormikContext();
  const reminder = submitCount > 0 && !isValid && t('forms.checkFields');
  useAnnouncement(reminder);
  return (
    <>
      <FailureNotice failure={status?.failure} />
      {reminder && <NoticeBox tone="danger" message={reminder} />}
      <ActionButton busy={isSubmitting} onPress={submitForm} {...buttonProps} />
    </>
  );
}
