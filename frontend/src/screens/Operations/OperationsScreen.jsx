import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AddButton from '../../components/buttons/AddButton';
import BlankState from '../../components/status/BlankState';
import { useRole } from '../../hooks/account/useRole';
import { useRecords } from '../../hooks/data/useRecords';
import { usePlot } from '../../hooks/plots/usePlot';
import OperationPanel from './editor/OperationPanel';
import IntervalNotices from './IntervalNotices';
import JobList from './JobList';

export default function OperationsScreen() {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  const plot = usePlot();
  const { records: operations } = useRecords('operations', plot.id);
  const [adding, setAdding] = useState(false);
  const add = { label: t('operations.task.add'), onPress: () => setAdding(true) };

  return (
    <>
      <JobList
        operations={operations}
        underAddButton={canEdit}
        header={<IntervalNotices withClashes={false} />}
        empty={
          <BlankState
            icon="calendar-outline"
            title={t('operations.emptyTitle')}
            message={t('operations.empty')}
            action={canEdit && { ...add, icon: 'add' }}
          />
        }
      />
      {canEdit && operations.length > 0 && <AddButton {...add} />}
      {adding && <OperationPanel task="add" plots={[plot]} onClose={() => setAdding(false)} />}
    </>
  );
}
