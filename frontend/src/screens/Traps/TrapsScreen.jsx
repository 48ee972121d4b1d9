import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import AddButton from '../../components/buttons/AddButton';
import Words from '../../components/content/Words';
import ListPage from '../../components/layout/ListPage';
import BlankState from '../../components/status/BlankState';
import BusyState from '../../components/status/BusyState';
import FailureNotice from '../../components/status/FailureNotice';
import FailureState from '../../components/status/FailureState';
import { useRole } from '../../hooks/account/useRole';
import { useExport } from '../../hooks/exports/useExport';
import { usePlot } from '../../hooks/plots/usePlot';
import { useTraps } from '../../hooks/traps/useTraps';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { usesDecimalComma } from '../Export/exportContents';
import CountPanel from './CountPanel';
import TrapCard from './TrapCard';
import TrapHistory from './TrapHistory';
import TrapPanel from './TrapPanel';

const PANELS = { count: CountPanel, edit: TrapPanel, history: TrapHistory };

// The order never follows the counts, so a card stays under the thumb that has just counted it.
const hangingThenOldest = (a, b) =>
  a.takenDown - b.takenDown || a.createdAt.localeCompare(b.createdAt);

function ExportCounts({ plotId }) {
  const { t } = useTranslation();
  const shareExport = useExport();
  const decimalComma = usesDecimalComma(useFormat());
  const sharing = useAction(() =>
    shareExport({ plotId, format: 'csv', contents: ['trapCounts'], decimalComma }),
  );
  return (
    <>
      <FailureNotice failure={sharing.failure} />
      <ActionButton
        kind="plain"
        icon="share-outline"
        label={t('traps.export')}
        busy={sharing.busy}
        onPress={sharing.run}
      />
    </>
  );
}

export default function TrapsScreen() {
  const { t } = useTranslation();
  const plot = usePlot();
  const { canEdit } = useRole();
  const { traps, counts, today, loading, failure, retry } = useTraps(plot);
  const [opened, setOpened] = useState(null);
  const add = { label: t('traps.add'), onPress: () => setOpened({ panel: 'edit' }) };
  const OpenPanel = PANELS[opened?.panel];

  const nothingToShow = traps.length === 0 && !opened;
  if (loading && nothingToShow) return <BusyState message={t('traps.loading')} />;
  if (failure && nothingToShow) return <FailureState failure={failure} onRetry={retry} />;

  return (
    <>
      <ListPage
        underAddButton={canEdit}
        data={[...traps].sort(hangingThenOldest)}
        renderItem={({ item: trap }) => (
          <TrapCard
            trap={trap}
            counts={counts}
            today={today}
            onOpen={(panel) => setOpened({ panel, trap })}
          />
        )}
        ListHeaderComponent={<Words variant="title">{plot.name}</Words>}
        ListFooterComponent={counts.length > 0 && <ExportCounts plotId={plot.id} />}
        ListEmptyComponent={
          <BlankState
            icon="bug-outline"
            title={t('traps.emptyTitle')}
            message={t(canEdit ? 'traps.empty' : 'traps.emptyForViewer')}
            action={canEdit && { ...add, icon: 'add' }}
          />
        }
      />
      {canEdit && traps.length > 0 && <AddButton {...add} />}
      {OpenPanel && <OpenPanel trap={opened.trap} onClose={() => setOpened(null)} />}
    </>
  );
}
