import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../hooks/account/useMembers';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import PeopleTab from './PeopleTab';
import UnderlinedTabs from './UnderlinedTabs';
import WorkspacesTab from './WorkspacesTab';

export default function SharingScreen({ route }) {
  const { t } = useTranslation();
  const { workspace, workspaces } = useWorkspace();
  const people = useMembers(workspace?.id);
  const [tab, setTab] = useState(route.params?.tab ?? 'people');

  const tabs = [
    { name: 'people', label: t('sharing.people'), count: people.members?.length },
    { name: 'workspaces', label: t('sharing.workspaces'), count: workspaces.length },
  ];
  return (
    <>
      {workspace && <UnderlinedTabs tabs={tabs} open={tab} onOpen={setTab} />}
      {workspace && tab === 'people' ? (
        <PeopleTab key={workspace.id} workspace={workspace} {...people} />
      ) : (
        <WorkspacesTab />
      )}
    </>
  );
}
