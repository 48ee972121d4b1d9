import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import EmailField from '../../components/forms/EmailField';
import Form from '../../components/forms/Form';
import SubmitButton from '../../components/forms/SubmitButton';
import ScrollPage from '../../components/layout/ScrollPage';
import BlankState from '../../components/status/BlankState';
import { useSession } from '../../hooks/account/useSession';
import { resetSchema } from './authForms';

export default function PasswordResetScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { resetPassword } = useSession();
  const [sentTo, setSentTo] = useState(null);

  async function send({ email }) {
    await resetPassword(email);
    setSentTo(email);
  }

  return (
    <ScrollPage>
      {sentTo ? (
        <BlankState
          icon="mail-outline"
          title={t('auth.resetSentTitle')}
          message={t('auth.resetSent', { email: sentTo })}
          action={{ label: t('auth.backToSignIn'), onPress: navigation.goBack }}
        />
      ) : (
        <Form schema={resetSchema} initialValues={{ email: route.params.email }} onSubmit={send}>
          <Words>{t('auth.resetIntro')}</Words>
          <EmailField />
          <SubmitButton icon="mail-outline" label={t('auth.sendReset')} />
        </Form>
      )}
    </ScrollPage>
  );
}
