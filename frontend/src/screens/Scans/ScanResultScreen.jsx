import { useTranslation } from 'react-i18next';
import { measuredScans } from '@leafwall/core/agronomy/canopy.js';
import BlankState from '../../components/BlankState';
import BusyState from '../../components/BusyState';
import { usePlot } from '../../hooks/usePlot';
import { useRecord } from '../../hooks/useRecord';
import { useRole } from '../../hooks/useRole';
import DeleteScanButton from './DeleteScanButton';
import FailedScan from './FailedScan';
import PendingScan from './PendingScan';
import ReadyScan from './ReadyScan';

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
      {canEdit && <DeleteScanButton scan={scan} />}
    </ScanView>
  );
}
