import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AddButton from '../../components/buttons/AddButton';
import Words from '../../components/content/Words';
import ListPage from '../../components/layout/ListPage';
import BlankState from '../../components/status/BlankState';
import BusyState from '../../components/status/BusyState';
import FailureState from '../../components/status/FailureState';
import { useRole } from '../../hooks/account/useRole';
import { usePlot } from '../../hooks/plots/usePlot';
import { useOperations } from '../../hooks/spraying/useOperations';
import IntervalNotices from './IntervalNotices';
import OperationCard from './OperationCard';
import OperationPanel from './OperationPanel';

const section = (heading, operations) =>
  operations.length > 0 ? [{ id: heading, heading }, ...operations] : [];

export default function OperationsScreen() {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  const { planned, logged, loading, failure, retry } = useOperations(usePlot());
  const [panel, setPanel] = useState(null);
  const add = { label: t('operations.task.add'), onPress: () => setPanel({ task: 'add' }) };
  const rows = [...section(t('operations.plan'), planned), ...section(t('operations.log'), logged)];

  const nothingToShow = rows.length === 0 && !panel;
  if (loading && nothingToShow) return <BusyState message={t('operations.loading')} />;
  if (failure && nothingToShow) return <FailureState failure={failure} onRetry={retry} />;

  const renderEntry = ({ item }) =>
    item.heading ? (
      <Words variant="heading" role="heading">
        {item.heading}
      </Words>
    ) : (
      <OperationCard operation={item} onOpen={(task) => setPanel({ task, saved: item })} />
    );

  return (
    <>
      <ListPage
        underAddButton={canEdit}
        data={rows}
        renderItem={renderEntry}
        ListHeaderComponent={<IntervalNotices withClashes={false} />}
        ListEmptyComponent={
          <BlankState
            icon="calendar-outline"
            title={t('operations.emptyTitle')}
            message={t('operations.empty')}
            action={canEdit && { ...add, icon: 'add' }}
          />
        }
      />
      {canEdit && rows.length > 0 && <AddButton {...add} />}
      {panel && <OperationPanel {...panel} onClose={() => setPanel(null)} />}
    </>
  );
}
