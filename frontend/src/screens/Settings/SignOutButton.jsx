import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import FailureNotice from '../../components/status/FailureNotice';
import { useSession } from '../../hooks/account/useSession';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';

export default function SignOutButton() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { countWorkOnPhone, signOut } = useSession();

  const { run, busy, failure } = useAction(async () => {
    const { unsent, drafts } = await countWorkOnPhone();
    const losses = [
      unsent > 0 && t('settings.losesUnsent', { count: unsent }),
      drafts > 0 && t('settings.losesDrafts', { count: drafts }),
    ].filter(Boolean);
    const confirmed = await confirm({
      title: t('settings.signOutTitle'),
      message: [...losses, t('settings.signOutMessage')].join(' '),
      confirmLabel: losses.length > 0 ? t('settings.signOutAnyway') : t('settings.signOut'),
    });
    if (confirmed) await signOut();
  });

  return (
    <>
      <FailureNotice failure={failure} />
      <ActionButton
        kind="tinted"
        icon="log-out-outline"
        label={t('settings.signOut')}
        busy={busy}
        onPress={run}
      />
    </>
  );
}
