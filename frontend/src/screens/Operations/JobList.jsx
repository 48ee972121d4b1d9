import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import ListPage from '../../components/layout/ListPage';
import BusyState from '../../components/status/BusyState';
import FailureState from '../../components/status/FailureState';
import { useRecords } from '../../hooks/data/useRecords';
import { useJobs } from '../../hooks/spraying/useJobs';
import OperationCard from './card/OperationCard';
import OperationPanel from './editor/OperationPanel';

const section = (heading, jobs) => (jobs.length > 0 ? [{ id: heading, heading }, ...jobs] : []);

/** The plan and the log of some `operations`, under a `header`. `empty` shows when there are none. */
export default function JobList({ operations, header, empty, underAddButton }) {
  const { t } = useTranslation();
  const { loading, failure, retry } = useRecords('operations');
  const { planned, logged, setStatus } = useJobs(operations);
  const [panel, setPanel] = useState(null);

  const renderRow = ({ item }) =>
    item.heading ? (
      <Words variant="heading" role="heading">
        {item.heading}
      </Words>
    ) : (
      <OperationCard
        operations={item.operations}
        onOpen={(task) => setPanel({ task, operations: item.operations })}
        onSetStatus={(status) => setStatus(item, status)}
      />
    );

  function nothingToShow() {
    if (loading) return <BusyState message={t('operations.loading')} />;
    return failure ? <FailureState failure={failure} onRetry={retry} /> : empty;
  }

  return (
    <>
      <ListPage
        underAddButton={underAddButton}
        data={[...section(t('operations.plan'), planned), ...section(t('operations.log'), logged)]}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={nothingToShow()}
      />
      {panel && <OperationPanel {...panel} onClose={() => setPanel(null)} />}
    </>
  );
}
