import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import RadioRow from '../../components/inputs/RadioRow';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import { useSeenWorkspaces } from '../../hooks/account/useSeenWorkspaces';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { accessText } from './accessText';

export default function WorkspacePicker({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace, workspaces, switchTo } = useWorkspace();
  const { markSeen } = useSeenWorkspaces();

  function close() {
    markSeen(workspaces.map(({ id }) => id));
    onClose();
  }

  function pick(id) {
    close();
    switchTo(id);
  }

  function manage() {
    close();
    navigation.navigate('Sharing', { tab: 'workspaces' });
  }

  return (
    <SlideUpPanel
      title={t('plots.home.workspaces')}
      onClose={close}
      footer={
        <ActionButton
          kind="tinted"
          icon="people-outline"
          label={t('plots.home.manage')}
          onPress={manage}
        />
      }
    >
      {workspaces.map(({ id, name, ...access }) => (
        <RadioRow
          key={id}
          chosen={id === workspace.id}
          icon="business-outline"
          title={name}
          subtitle={accessText(access, t)}
          onPress={() => pick(id)}
        />
      ))}
    </SlideUpPanel>
  );
}
