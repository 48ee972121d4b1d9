import { useTranslation } from 'react-i18next';
import { measuredScans } from '@leafwall/core/canopy/canopy.js';
import BusyState from '../../components/status/BusyState';
import MissingRecord from '../../components/status/MissingRecord';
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
      <MissingRecord
        id={route.params.scanId}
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
