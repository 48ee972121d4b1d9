import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Form from '../../components/forms/Form';
import SubmitButton from '../../components/forms/SubmitButton';
import ScrollPage from '../../components/layout/ScrollPage';
import NoticeBox from '../../components/status/NoticeBox';
import { useSession } from '../../hooks/account/useSession';
import AboutYouFields from './AboutYouFields';
import { aboutYouSchema, withWorkspaceName } from './authForms';

/** For an account whose sign-up was cut off before the server had made its profile. */
export default function FinishProfileScreen() {
  const { t } = useTranslation();
  const { finishProfile, signOut } = useSession();
  return (
    <Form
      schema={aboutYouSchema}
      initialValues={{ displayName: '', orgType: null }}
      onSubmit={(values) => finishProfile(withWorkspaceName(values, t))}
    >
      <ScrollPage>
        <NoticeBox message={t('auth.unfinished')} />
        <AboutYouFields />
        <SubmitButton icon="checkmark" label={t('auth.finish')} />
        <ActionButton kind="plain" label={t('auth.otherAccount')} onPress={signOut} />
      </ScrollPage>
    </Form>
  );
}
