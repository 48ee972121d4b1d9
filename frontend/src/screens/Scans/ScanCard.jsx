import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CANOPY_QUANTITIES } from '@leafwall/core/units/quantities.js';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/content/Icon';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import StatusPill from '../../components/status/StatusPill';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useSyncState } from '../../hooks/data/useSyncState';
import { useUpload } from '../../hooks/data/useUpload';
import { useFailureText } from '../../hooks/useFailureText';
import { useFormat } from '../../hooks/useFormat';
import { failureOf } from '../../utils/failureOf';
import { isByEarlierMethod, stageOf } from './scanState';
import UploadProgress from './UploadProgress';

const PILLS = {
  uploading: { tone: 'info', icon: 'cloud-upload-outline' },
  processing: { tone: 'info', icon: 'hourglass-outline' },
  ready: { tone: 'good' },
  failed: { tone: 'danger' },
};

export default function ScanCard({ scan, plot, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const textOf = useFailureText();
  const upload = useUpload(scan.id);
  const { online } = useSyncState();

  const named = (name) =>
    `${t(`terms.measure.${name}`)} ${format.measure(CANOPY_QUANTITIES[name], scan[name])}`;

  function summary() {
    if (scan.status === 'ready') return `${named('lai')} · ${named('trvM3Ha')}`;
    if (scan.status === 'failed') return textOf(failureOf(scan));
    if (upload && !online) return t('scans.waitingForSignal');
    return upload?.failure ? textOf(upload.failure) : t(`scans.stage.${stageOf(scan)}`);
  }

  const date = format.dateTime(scan.capturedAt, plot.timeZone);
  const status = t(`terms.scanStatus.${scan.status}`);
  return (
    <Touchable
      label={[date, scan.label, status, summary()].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Panel style={styles.card}>
        <View style={styles.top}>
          <Words variant="heading" style={styles.date}>
            {date}
          </Words>
          <StatusPill {...PILLS[scan.status]} label={status} />
        </View>
        <View style={styles.row}>
          <View style={styles.summary}>
            {scan.label && <Words variant="label">{scan.label}</Words>}
            <Words>{summary()}</Words>
            {isByEarlierMethod(scan) && <Words variant="caption">{t('scans.earlier.title')}</Words>}
            {scan.sample && <Words variant="caption">{t('scans.sample.title')}</Words>}
          </View>
          <Icon name="chevron-forward" color={palette.outline} />
        </View>
        {scan.status === 'uploading' && upload && <UploadProgress upload={upload} />}
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  date: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  summary: { flex: 1 },
});
