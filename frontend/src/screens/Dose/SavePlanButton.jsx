import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { problemText } from './planText';

/** Once pressed, it names the first thing that still keeps the plan from being saved. */
export default function SavePlanButton({ plan }) {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, isValid, submitCount, status } = useFormikContext();
  const [problem] = plan.problems;
  const ofProblem = problem && [problem.name, problemText(t, problem)].filter(Boolean).join(': ');
  const obstacle = submitCount > 0 && (isValid ? ofProblem : t('forms.checkFields'));
  useAnnouncement(obstacle);

  return (
    <>
      {obstacle ? (
        <NoticeBox tone="danger" message={obstacle} />
      ) : (
        <FailureNotice failure={status?.failure} />
      )}
      <ActionButton
        icon="calendar-outline"
        label={t('dose.save')}
        busy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
