import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import LinkRow from '../../components/content/LinkRow';
import Panel from '../../components/layout/Panel';
import ScrollPage from '../../components/layout/ScrollPage';
import { useSession } from '../../hooks/account/useSession';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useSyncState } from '../../hooks/data/useSyncState';
import DeleteAccountPanel from './DeleteAccountPanel';
import ErrorLogRow from './ErrorLogRow';
import PreferencesPanel from './PreferencesPanel';
import PrivacyPolicyLink from './PrivacyPolicyLink';
import ProfileHeader from './ProfileHeader';
import RiskAlertsSwitch from './RiskAlertsSwitch';
import SignOutButton from './SignOutButton';
import VerifyEmailPanel from './VerifyEmailPanel';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { workspace } = useWorkspace();
  const { unsentCount: count } = useSyncState();
  const [deleting, setDeleting] = useState(false);

  return (
    <ScrollPage>
      <ProfileHeader />
      {!user.emailVerified && <VerifyEmailPanel />}
      <PreferencesPanel />
      <Panel>
        <RiskAlertsSwitch />
        <LinkRow
          icon="people-outline"
          title={t('settings.sharing')}
          subtitle={workspace?.name}
          onPress={() => navigation.navigate('Sharing')}
        />
        <LinkRow
          icon={count > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
          tone={count > 0 ? 'caution' : 'good'}
          title={t('navigation.title.UnsentWork')}
          subtitle={count > 0 ? t('settings.unsent', { count }) : t('sync.allSentTitle')}
          onPress={() => navigation.navigate('UnsentWork')}
        />
        <ErrorLogRow />
      </Panel>
      <PrivacyPolicyLink />
      <SignOutButton />
      <ActionButton
        kind="destroy"
        icon="trash-outline"
        label={t('settings.deleteAccount')}
        onPress={() => setDeleting(true)}
      />
      {deleting && <DeleteAccountPanel onClose={() => setDeleting(false)} />}
    </ScrollPage>
  );
}
