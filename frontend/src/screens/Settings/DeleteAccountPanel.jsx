import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import FormPanel from '../../components/forms/FormPanel';
import PasswordField from '../../components/forms/PasswordField';
import { useDeletionPreview } from '../../hooks/account/useDeletionPreview';
import { useSession } from '../../hooks/account/useSession';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useSyncState } from '../../hooks/data/useSyncState';
import { signInSchema } from '../Auth/authForms';
import DeletionPreview from '../Sharing/DeletionPreview';

const passwordSchema = signInSchema.pick(['password']);

export default function DeleteAccountPanel({ onClose }) {
  const { t } = useTranslation();
  const { deleteAccount } = useSession();
  const { workspaces } = useWorkspace();
  const { unsentCount } = useSyncState();
  const preview = useDeletionPreview('account');
  const owned = workspaces.filter(({ role }) => role === 'owner');

  return (
    <FormPanel
      title={t('settings.deleteAccount')}
      schema={passwordSchema}
      initialValues={{ password: '' }}
      submit={{
        kind: 'destroy',
        icon: 'trash-outline',
        label: t('settings.deleteForGood'),
        disabled: !preview.value,
      }}
      onSubmit={({ password }) => deleteAccount(password)}
      onClose={onClose}
    >
      <Words>{t('settings.deleteMessage')}</Words>
      {unsentCount > 0 && <Words>{t('settings.losesUnsent', { count: unsentCount })}</Words>}
      <DeletionPreview preview={preview} workspaces={owned} onLeave={onClose} />
      <PasswordField hint={t('settings.passwordHint')} />
    </FormPanel>
  );
}
