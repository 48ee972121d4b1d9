import { deriveCanopy } from '@leafwall/core/canopy/canopy.js';
import { dayOf } from '@leafwall/core/time/days.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CanopyMeasures from '../../../components/content/CanopyMeasures';
import Words from '../../../components/content/Words';
import Panel from '../../../components/layout/Panel';
import { useRecord } from '../../../hooks/data/useRecord';
import { useFormat } from '../../../hooks/useFormat';

export default function LatestCanopy({ plot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { record: summary, loading } = useRecord('summaries', plot.id);
  const scan = summary?.latestScan;

  if (!scan) {
    return (
      <Panel icon="cube-outline" title={t('plots.overview.canopy')}>
        <Words>{loading ? t('plots.overview.loadingCanopy') : t('plots.overview.noScan')}</Words>
      </Panel>
    );
  }

  const canopy = deriveCanopy(scan, plot.rowSpacingM);
  const openScan = () => navigation.navigate('ScanResult', { plotId: plot.id, scanId: scan.id });
  return (
    <Panel
      icon="cube-outline"
      title={t('plots.overview.canopy')}
      link={{ label: t('plots.overview.openScan'), onPress: openScan }}
    >
      <CanopyMeasures scan={canopy} />
      <Words variant="caption" centred>
        {t('plots.overview.scannedOn', { day: format.day(dayOf(scan.capturedAt, plot.timeZone)) })}
      </Words>
    </Panel>
  );
}
