import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import BlankState from '../../components/status/BlankState';

export default function NoWorkspace() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BlankState
      icon="business-outline"
      title={t('plots.home.noWorkspaceTitle')}
      message={t('plots.home.noWorkspace')}
      action={{
        icon: 'add',
        label: t('plots.home.createWorkspace'),
        onPress: () => navigation.navigate('Sharing', { tab: 'workspaces' }),
      }}
    />
  );
}
