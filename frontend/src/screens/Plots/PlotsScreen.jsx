import { useTranslation } from 'react-i18next';
import ScrollPage from '../../components/layout/ScrollPage';
import FailureNotice from '../../components/status/FailureNotice';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { usePlotList } from '../../hooks/plots/usePlotList';
import SharedWithYou from '../Farm/SharedWithYou';
import FarmPlots from './home/FarmPlots';
import NoPlots from './home/NoPlots';
import WorkspaceHeading from './home/WorkspaceHeading';

export default function PlotsScreen() {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const { rows, ...progress } = usePlotList();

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
    <FarmPlots
      key={workspace.id}
      rows={rows}
      heading={
        <>
          {heading}
          <FailureNotice failure={failure} action={{ label: t('common.retry'), onPress: retry }} />
        </>
      }
    />
  );
}
