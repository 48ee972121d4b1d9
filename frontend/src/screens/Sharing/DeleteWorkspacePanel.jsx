import { DELETE_TIMEOUT_MS } from '@leafwall/core/records/syncLimits.js';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Words from '../../components/content/Words';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import FailureNotice from '../../components/status/FailureNotice';
import { useDeletionPreview } from '../../hooks/account/useDeletionPreview';
import { useCallable } from '../../hooks/data/useCallable';
import { useAction } from '../../hooks/useAction';
import DeletionPreview from './DeletionPreview';

export default function DeleteWorkspacePanel({ workspace, onClose }) {
  const { t } = useTranslation();
  const call = useCallable();
  const preview = useDeletionPreview('workspace', workspace.id);
  const { run, busy, failure } = useAction(() =>
    call('deleteWorkspace', { workspaceId: workspace.id }, { timeoutMs: DELETE_TIMEOUT_MS }),
  );

  return (
    <SlideUpPanel
      title={t('sharing.deleteTitle', { name: workspace.name })}
      onClose={onClose}
      footer={
        <>
          <FailureNotice failure={failure} />
          <ActionButton
            kind="destroy"
            icon="trash-outline"
            label={t('sharing.deleteWorkspace')}
            disabled={!preview.value}
            busy={busy}
            onPress={run}
          />
        </>
      }
    >
      <Words>{t('sharing.deleteMessage')}</Words>
      <DeletionPreview preview={preview} workspaces={[workspace]} onLeave={onClose} />
    </SlideUpPanel>
  );
}
