import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import RadioRow from '../../components/inputs/RadioRow';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import { useWorkspace } from '../../hooks/account/useWorkspace';

export default function WorkspacePicker({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace, workspaces, switchTo } = useWorkspace();

  function pick(id) {
    onClose();
    switchTo(id);
  }

  function manage() {
    onClose();
    navigation.navigate('Sharing', { tab: 'workspaces' });
  }

  return (
    <SlideUpPanel
      title={t('plots.home.workspaces')}
      onClose={onClose}
      footer={
        <ActionButton
          kind="tinted"
          icon="people-outline"
          label={t('plots.home.manage')}
          onPress={manage}
        />
      }
    >
      {workspaces.map(({ id, name, role }) => (
        <RadioRow
          key={id}
          chosen={id === workspace.id}
          icon="business-outline"
          title={name}
          subtitle={t(`terms.role.${role}`)}

          onPress={() => pick(id)}
        />
      ))}
    </SlideUpPanel>
  );
}
