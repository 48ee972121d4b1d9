import { Refusal } from '@leafwall/core/records/Refusal.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardActions from '../../components/buttons/CardActions';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { useSession } from '../../hooks/account/useSession';
import { useAction } from '../../hooks/useAction';

export default function VerifyEmailPanel() {
  const { t } = useTranslation();
  const { user, sendVerification, reloadUser } = useSession();
  const [resent, setResent] = useState(false);
  const { run, busy, failure } = useAction((step) => step());

  async function resend() {
    await sendVerification();
    setResent(true);
  }

  async function check() {
    const { emailVerified } = await reloadUser();
    if (!emailVerified) throw new Refusal('settings.notVerified');
  }

  const actions = [
    { label: t('settings.resend'), onPress: () => run(resend) },
    { label: t('settings.checkVerified'), onPress: () => run(check) },
  ];
  return (
    <Panel icon="mail-unread-outline" title={t('settings.verifyTitle')}>
      <Words>{t('settings.verify')}</Words>
      {resent && !failure && <NoticeBox tone="good" message={t('settings.resent')} />}
      <FailureNotice failure={failure} />
      <CardActions subject={user.email} actions={actions} disabled={busy} />
    </Panel>
  );
}
