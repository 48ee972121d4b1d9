import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/buttons/ActionButton';
import BlankState from '../../../components/status/BlankState';
import BusyState from '../../../components/status/BusyState';
import FailureState from '../../../components/status/FailureState';
import { useRole } from '../../../hooks/account/useRole';
import NoWorkspace from '../../Farm/NoWorkspace';

/** What the home screen says when it has no plot to list. */
export default function NoPlots({ workspace, loading, failure, retry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit } = useRole();

  if (failure) return <FailureState failure={failure} onRetry={retry} />;
  if (loading) return <BusyState message={t('plots.home.loading')} />;
  if (!workspace) return <NoWorkspace />;
  if (!canEdit) {
    return (
      <BlankState
        icon="map-outline"
        title={t('plots.home.emptyTitle')}
        message={t('plots.home.emptyForViewer')}
      />
    );
  }
  return (
    <BlankState
      icon="map-outline"
      title={t('plots.home.emptyTitle')}
      message={t('plots.home.empty')}
      action={{
        icon: 'add',
        label: t('plots.home.addFirst'),
        onPress: () => navigation.navigate('PlotEditor'),
      }}
    >
      <ActionButton
        kind="plain"
        icon="download-outline"
        label={t('plots.home.importFile')}
        onPress={() => navigation.navigate('PlotImport')}
      />
    </BlankState>
  );
}
