import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardActions from '../../components/buttons/CardActions';
import RadioRow from '../../components/inputs/RadioRow';
import Panel from '../../components/layout/Panel';
import FailureNotice from '../../components/status/FailureNotice';
import { useCallable } from '../../hooks/data/useCallable';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { accessText } from '../Farm/accessText';
import DeleteWorkspacePanel from './DeleteWorkspacePanel';
import WorkspaceNamePanel from './WorkspaceNamePanel';

export default function WorkspaceCard({ workspace, isCurrent, onChoose }) {
  const { t } = useTranslation();
  const call = useCallable();
  const confirm = useConfirm();
  const [panel, setPanel] = useState(null);
  const { id: workspaceId, name, givenName, role } = workspace;

  const leave = useAction(async () => {
    const confirmed = await confirm({
      title: t('sharing.leaveTitle', { name }),
      message: t('sharing.leaveMessage'),
      confirmLabel: t('sharing.leave'),
    });
    if (confirmed) await call('leaveWorkspace', { workspaceId });
  });

  const ownerActions = [
    { label: t('sharing.rename'), onPress: () => setPanel('rename') },
    { label: t('common.delete'), destroys: true, onPress: () => setPanel('delete') },
  ];
  const guestActions = [{ label: t('sharing.leave'), destroys: true, onPress: leave.run }];

  return (
    <Panel>
      <RadioRow
        chosen={isCurrent}
        icon={role === 'owner' ? 'home-outline' : 'people-outline'}
        title={name}
        subtitle={accessText(workspace, t)}
        onPress={onChoose}
      />
      <FailureNotice failure={leave.failure} />
      {isCurrent && (
        <CardActions
          subject={name}
          actions={role === 'owner' ? ownerActions : guestActions}
          disabled={leave.busy}
        />
      )}
      {panel === 'rename' && (
        <WorkspaceNamePanel
          name={givenName}
          title={t('sharing.renameTitle')}
          submit={{ label: t('common.save') }}
          onSubmit={(values) => call('renameWorkspace', { workspaceId, ...values })}
          onClose={() => setPanel(null)}
        />
      )}
      {panel === 'delete' && (
        <DeleteWorkspacePanel workspace={workspace} onClose={() => setPanel(null)} />
      )}
    </Panel>
  );
}
