import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import AddButton from '../../components/buttons/AddButton';
import ScrollPage from '../../components/layout/ScrollPage';
import FailureNotice from '../../components/status/FailureNotice';
import { useRole } from '../../hooks/account/useRole';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { usePlotList } from '../../hooks/plots/usePlotList';
import SharedWithYou from '../Farm/SharedWithYou';
import NoPlots from './home/NoPlots';
import PlotList from './home/PlotList';
import WorkspaceHeading from './home/WorkspaceHeading';

export default function PlotsScreen({ navigation }) {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const { canEdit } = useRole();
  const { rows, ...progress } = usePlotList();
  const open = useCallback((plotId) => navigation.navigate('PlotDetail', { plotId }), [navigation]);

  const { loading, failure, retry } = progress;
  const isWhole = !loading && !failure;
  const heading = workspace && (
    <>
      {/* The totals of some of the plots would pass for those of the farm. */}
      <WorkspaceHeading rows={isWhole ? rows : []} />
      <SharedWithYou openOneIsEmpty={isWhole && rows.length === 0} />
    </>
  );
  if (rows.length === 0) {
    return (
      <ScrollPage>
        {heading}
        <NoPlots workspace={workspace} {...progress} />
      </ScrollPage>
    );
  }
  return (
    <>
      <PlotList
        key={workspace.id}
        rows={rows}
        heading={
          <>
            {heading}
            <FailureNotice
              failure={failure}
              action={{ label: t('common.retry'), onPress: retry }}
            />
          </>
        }
        underAddButton={canEdit}
        onOpen={open}
      />
      {canEdit && (
        <AddButton label={t('plots.home.add')} onPress={() => navigation.navigate('PlotEditor')} />
      )}
    </>
  );
}
