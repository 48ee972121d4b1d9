import { useTranslation } from 'react-i18next';
import { measuredScans } from '@leafwall/core/canopy/canopy.js';
import BlankState from '../../components/status/BlankState';
import BusyState from '../../components/status/BusyState';
import { useRole } from '../../hooks/account/useRole';
import { useRecord } from '../../hooks/data/useRecord';
import { usePlot } from '../../hooks/plots/usePlot';
import DeleteScanButton from './result/DeleteScanButton';
import FailedScan from './result/FailedScan';
import LabelButton from './result/LabelButton';
import PendingScan from './result/PendingScan';
import ReadyScan from './result/ReadyScan';

const VIEWS = {
  uploading: PendingScan,
  processing: PendingScan,
  ready: ReadyScan,
  failed: FailedScan,
};

export default function ScanResultScreen({ route, navigation }) {
  const { t } = useTranslation();
  const plot = usePlot();
  const { canEdit } = useRole();
  const { record, loading } = useRecord('scans', route.params.scanId);

  if (!record && loading) return <BusyState message={t('scans.result.loading')} />;
  if (!record) {
    return (
      <BlankState
        icon="cube-outline"
        title={t('scans.result.goneTitle')}
        message={t('scans.result.gone')}
        action={{ label: t('common.goBack'), onPress: navigation.goBack }}
      />
    );
  }

  const [scan] = measuredScans([record], plot);
  const ScanView = VIEWS[scan.status];
  return (
    <ScanView key={scan.id} scan={scan} plot={plot}>
      {canEdit && <LabelButton scan={scan} />}
      {canEdit && <DeleteScanButton scan={scan} />}
    </ScanView>
  );
}
