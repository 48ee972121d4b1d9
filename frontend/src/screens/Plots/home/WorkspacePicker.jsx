import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import Icon from '../../../components/Icon';
import LinkRow from '../../../components/LinkRow';
import SlideUpPanel from '../../../components/SlideUpPanel';
import { palette } from '../../../constants/colors';
import { useWorkspace } from '../../../hooks/useWorkspace';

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
        <LinkRow
          key={id}
          role="radio"
          aria-checked={id === workspace.id}
          icon="business-outline"
          title={name}
          subtitle={t(`terms.role.${role}`)}
          trailing={
            id === workspace.id ? (
              <Icon name="checkmark-circle" size={24} color={palette.action} />
            ) : (
              <Icon name="ellipse-outline" size={24} color={palette.outline} />
            )
          }
          onPress={() => pick(id)}
        />
      ))}
    </SlideUpPanel>
  );
}
