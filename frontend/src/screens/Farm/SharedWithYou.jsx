import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { useSeenWorkspaces } from '../../hooks/account/useSeenWorkspaces';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { someNames } from '../../utils/someNames';
import { accessText } from './accessText';
import WorkspacePicker from './WorkspacePicker';

/**
 * Points to other people's workspaces until the user has seen them. It stays for someone who has
 * no plots of their own.
 */
export default function SharedWithYou({ openOneIsEmpty }) {
  const { t } = useTranslation();
  const { workspace, workspaces, switchTo } = useWorkspace();
  const { seenIds } = useSeenWorkspaces();
  const [picking, setPicking] = useState(false);

  const others = workspaces.filter(({ id }) => id !== workspace.id);
  const shared = others.filter(({ role }) => role !== 'owner');
  const hasNoPlots = openOneIsEmpty && shared.length === others.length;
  const shown = hasNoPlots ? shared : shared.filter(({ id }) => !seenIds.includes(id));

  return (
    <>
      {shown.length === 1 && (
        <NoticeBox
          icon="people-outline"
          title={t('sharing.joined', { name: shown[0].name })}
          message={accessText(shown[0], t)}
          action={{ label: t('sharing.openJoined'), onPress: () => switchTo(shown[0].id) }}
        />
      )}
      {shown.length > 1 && (
        <NoticeBox
          icon="people-outline"
          title={t('sharing.joinedSeveral', { workspaces: shown.length })}
          message={someNames(shown)}
          action={{ label: t('sharing.chooseJoined'), onPress: () => setPicking(true) }}
        />
      )}
      {picking && <WorkspacePicker onClose={() => setPicking(false)} />}
    </>
  );
}
