import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import AddButton from '../../components/buttons/AddButton';
import Words from '../../components/content/Words';
import SearchBox from '../../components/inputs/SearchBox';
import BlankState from '../../components/status/BlankState';
import { useRole } from '../../hooks/account/useRole';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useRecords } from '../../hooks/data/useRecords';
import { useWorkByPlot } from '../../hooks/spraying/useWorkByPlot';
import { searchBy } from '../../utils/textSearch';
import NoWorkspace from '../Farm/NoWorkspace';
import WorkspaceSwitcher from '../Farm/WorkspaceSwitcher';
import OperationPanel from './editor/OperationPanel';
import JobList from './JobList';

const SEARCHABLE_FROM = 20;

function useFoundOperations(operations, query) {
  const { t } = useTranslation();
  const { plotOf } = useWorkByPlot();
  const find = useMemo(
    () =>
      searchBy((operation) => {
        const { type, products, target, operator, notes } = operation;
        const names = products.map(({ name }) => name);
        return [
          t(`terms.operationType.${type}`),
          plotOf(operation)?.name,
          ...names,
          target,
          operator,
          notes,
        ].join(' ');
      }),
    [plotOf, t],
  );
  return useMemo(() => find(operations, query), [find, operations, query]);
}

function WorkOfWorkspace({ navigation }) {
  const { t } = useTranslation();
  const { records: plots } = useRecords('plots');
  const { records: operations } = useRecords('operations');
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const found = useFoundOperations(operations, query);
  const canAdd = useRole().canEdit && plots.length > 0;

  const header = (
    <>
      <WorkspaceSwitcher />
      {canAdd && (
        <ActionButton
          kind="tinted"
          icon="flask-outline"
          label={t('operations.planSpray')}
          onPress={() => navigation.navigate('Dose', { plotIds: [] })}
        />
      )}
      {operations.length >= SEARCHABLE_FROM && (
        <SearchBox label={t('operations.search')} query={query} onChange={setQuery} />
      )}
    </>
  );
  const empty = query ? (
    <Words centred>{t('operations.noneFound')}</Words>
  ) : (
    <BlankState
      icon="calendar-outline"
      title={t('operations.emptyTitle')}
      message={plots.length > 0 ? t('operations.empty') : t('operations.needsPlot')}
    />
  );

  return (
    <>
      <JobList operations={found} underAddButton={canAdd} header={header} empty={empty} />
      {canAdd && <AddButton label={t('operations.task.add')} onPress={() => setAdding(true)} />}
      {adding && <OperationPanel task="add" plots={plots} onClose={() => setAdding(false)} />}
    </>
  );
}

export default function WorkScreen({ navigation }) {
  const { workspace } = useWorkspace();
  return workspace ? (
    <WorkOfWorkspace key={workspace.id} navigation={navigation} />
  ) : (
    <NoWorkspace />
  );
}
