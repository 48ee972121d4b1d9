import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { measuredScans } from '@leafwall/core/canopy/canopy.js';
import ActionButton from '../../components/buttons/ActionButton';
import AddButton from '../../components/buttons/AddButton';
import ListPage from '../../components/layout/ListPage';
import BlankState from '../../components/status/BlankState';
import BusyState from '../../components/status/BusyState';
import FailureNotice from '../../components/status/FailureNotice';
import FailureState from '../../components/status/FailureState';
import { useRole } from '../../hooks/account/useRole';
import { useRecords } from '../../hooks/data/useRecords';
import { usePlot } from '../../hooks/plots/usePlot';
import { useShareMarker } from '../../hooks/scans/useShareMarker';
import { useWalkDraft } from '../../hooks/scans/useWalkDraft';
import ScanCard from './ScanCard';
import SeasonChart from './SeasonChart';
import TapeButton from './tape/TapeButton';
import TapeCard from './tape/TapeCard';
import UnfinishedNotice from './UnfinishedNotice';

function NoScans({ plot, canEdit, onScan }) {
  const { t } = useTranslation();
  const shareMarker = useShareMarker();
  const blank = { icon: 'cube-outline', title: t('scans.list.emptyTitle') };

  if (!canEdit) return <BlankState {...blank} message={t('scans.list.emptyForViewer')} />;
  return (
    <BlankState
      {...blank}
      message={t('scans.list.empty')}
      action={{ label: t('scans.list.add'), icon: 'camera-outline', onPress: onScan }}
    >
      <ActionButton
        kind="tinted"
        label={t('scans.list.printMarker')}
        icon="print-outline"
        onPress={shareMarker.run}
      />
      <FailureNotice failure={shareMarker.failure} />
      <TapeButton plot={plot} />
    </BlankState>
  );
}

/** Mounted afresh each time the tab is shown, so that it sees a walk that was just left. */
function WalkReminder({ plot, onContinue }) {
  const { t } = useTranslation();
  const { draft } = useWalkDraft(plot);
  const action = { label: t('scans.unfinished.continue'), onPress: onContinue };
  return draft && <UnfinishedNotice draft={draft} action={action} />;
}

export default function ScansScreen({ navigation }) {
  const { t } = useTranslation();
  const plot = usePlot();
  const { canEdit } = useRole();
  const shown = useIsFocused();
  const { records, loading, failure, retry } = useRecords('scans', plot.id);
  const scans = useMemo(() => measuredScans(records, plot), [records, plot]);

  const scanRow = () => navigation.navigate('ScanCapture', { plotId: plot.id });
  const open = (scan) => navigation.navigate('ScanResult', { plotId: plot.id, scanId: scan.id });

  if (scans.length === 0 && failure) return <FailureState failure={failure} onRetry={retry} />;
  if (scans.length === 0 && loading) return <BusyState message={t('scans.list.loading')} />;
  return (
    <>
      <ListPage
        underAddButton={canEdit}
        data={scans}
        renderItem={({ item }) => <ScanCard scan={item} plot={plot} onPress={() => open(item)} />}
        ListHeaderComponent={
          <>
            {canEdit && shown && <WalkReminder plot={plot} onContinue={scanRow} />}
            <SeasonChart scans={scans} plot={plot} />
            {plot.tape && <TapeCard plot={plot} />}
            {scans.length > 0 && <TapeButton plot={plot} />}
          </>
        }
        ListEmptyComponent={<NoScans plot={plot} canEdit={canEdit} onScan={scanRow} />}
      />
      {canEdit && scans.length > 0 && <AddButton label={t('scans.list.add')} onPress={scanRow} />}
    </>
  );
}
