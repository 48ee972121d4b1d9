import { latestReadyScan, plotCanopy } from '@leafwall/core/canopy/plotCanopy.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CanopyMeasures from '../../../components/content/CanopyMeasures';
import Words from '../../../components/content/Words';
import Panel from '../../../components/layout/Panel';
import FailureNotice from '../../../components/status/FailureNotice';
import { useRecords } from '../../../hooks/data/useRecords';
import { useFormat } from '../../../hooks/useFormat';
import TapeButton from '../../Scans/tape/TapeButton';
import CanopyFaultNotice from '../../Scans/CanopyFaultNotice';

function Measured({ canopy, plot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = useFormat().day(canopy.day);
  const editPlot = () => navigation.navigate('PlotEditor', { plotId: plot.id });
  return (
    <>
      {canopy.fault && <CanopyFaultNotice canopy={canopy} plot={plot} onEditPlot={editPlot} />}
      <CanopyMeasures scan={canopy} />
      <Words variant="caption" centred>
        {canopy.source === 'tape'
          ? t('canopy.tape.measuredOn', { day })
          : t('plots.overview.scannedOn', { day })}
      </Words>
      {canopy.source === 'tape' && canopy.thicknessM < plot.tape.widthM && (
        <Words variant="caption" centred>
          {t('scans.result.separateTrees')}
        </Words>
      )}
    </>
  );
}

export default function LatestCanopy({ plot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records, loading, failure } = useRecords('scans', plot.id);
  const heading = { icon: 'cube-outline', title: t('plots.overview.canopy') };

  if (loading || failure) {
    return (
      <Panel {...heading}>
        {loading && <Words>{t('plots.overview.loadingCanopy')}</Words>}
        <FailureNotice failure={failure} />
      </Panel>
    );
  }

  const canopy = plotCanopy(plot, latestReadyScan(records));
  const openScan = () =>
    navigation.navigate('ScanResult', { plotId: plot.id, scanId: canopy.scanId });
  return (
    <Panel
      {...heading}
      link={canopy?.scanId && { label: t('plots.overview.openScan'), onPress: openScan }}
    >
      {canopy ? (
        <Measured canopy={canopy} plot={plot} />
      ) : (
        <Words>{t('plots.overview.noScan')}</Words>
      )}
      {!canopy?.scanId && <TapeButton plot={plot} />}
    </Panel>
  );
}
