import { useTranslation } from 'react-i18next';
import BlankState from '../../components/status/BlankState';
import FailureNotice from '../../components/status/FailureNotice';
import { useSession } from '../../hooks/account/useSession';
import { useAction } from '../../hooks/useAction';

/** For a phone that is still signed in when its account is deleted on another. */
export default function AccountDeletedScreen() {
  const { t } = useTranslation();
  const { run, busy, failure } = useAction(useSession().signOut);
  return (
    <BlankState
      icon="person-remove-outline"
      tone="neutral"
      title={t('auth.deletedTitle')}
      message={t('auth.deleted')}
      action={{ icon: 'log-out-outline', label: t('settings.signOut'), busy, onPress: run }}
    >
      <FailureNotice failure={failure} />
    </BlankState>
  );
}
