import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import EmailField from '../../components/forms/EmailField';
import Form from '../../components/forms/Form';
import LeaveGuard from '../../components/forms/LeaveGuard';
import PasswordField from '../../components/forms/PasswordField';
import SubmitButton from '../../components/forms/SubmitButton';
import ScrollPage from '../../components/layout/ScrollPage';
import { useSession } from '../../hooks/account/useSession';
import PrivacyPolicyLink from '../Settings/PrivacyPolicyLink';
import AboutYouFields from './AboutYouFields';
import { LEAST_PASSWORD_LENGTH, signUpSchema, withWorkspaceName } from './authForms';

export default function SignUpScreen() {
  const { t } = useTranslation();
  const { signUp } = useSession();
  return (
    <Form
      schema={signUpSchema}
      initialValues={{ displayName: '', orgType: null, email: '', password: '' }}
      onSubmit={(values) => signUp(withWorkspaceName(values, t))}
    >
      <LeaveGuard />
      <ScrollPage>
        <AboutYouFields />
        <EmailField />
        <PasswordField
          autoComplete="new-password"
          hint={t('auth.passwordRule', { length: LEAST_PASSWORD_LENGTH })}
        />
        <SubmitButton icon="person-add-outline" label={t('auth.createAccount')} />
        <Words variant="caption" centred>
          {t('auth.whatIsStored')}
        </Words>
        <PrivacyPolicyLink />
      </ScrollPage>
    </Form>
  );
}
