import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Words from '../../components/content/Words';
import ListPage from '../../components/layout/ListPage';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useCallable } from '../../hooks/data/useCallable';
import { useServices } from '../../hooks/useServices';
import WorkspaceCard from './WorkspaceCard';
import WorkspaceNamePanel from './WorkspaceNamePanel';

export default function WorkspacesTab() {
  const { t } = useTranslation();
  const { newId } = useServices();
  const call = useCallable();
  const { workspace: current, workspaces, switchTo } = useWorkspace();
  // The id is made as the form opens, so pressing Create again after a lost reply makes no twin.
  const [newWorkspaceId, setNewWorkspaceId] = useState(null);

  async function create({ name }) {
    await call('createWorkspace', { workspaceId: newWorkspaceId, name });
    await switchTo(newWorkspaceId);
  }

  return (
    <>
      <ListPage
        data={workspaces}
        renderItem={({ item }) => (
          <WorkspaceCard
            workspace={item}
            isCurrent={item.id === current.id}
            onChoose={() => switchTo(item.id)}
          />
        )}
        ListHeaderComponent={
          <>
            <Words>{t('sharing.workspacesIntro')}</Words>
            <ActionButton
              icon="add"
              label={t('sharing.newWorkspace')}
              onPress={() => setNewWorkspaceId(newId())}
            />
          </>
        }
      />
      {newWorkspaceId && (
        <WorkspaceNamePanel
          title={t('sharing.newWorkspace')}
          submit={{ label: t('sharing.create') }}
          onSubmit={create}
          onClose={() => setNewWorkspaceId(null)}
        />
      )}
    </>
  );
}
