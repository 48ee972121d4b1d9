import { canopyFault, countsGapsAsCanopy } from '@leafwall/core/canopy/canopy.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../../components/buttons/ActionButton';
import CanopyMeasures from '../../../components/content/CanopyMeasures';
import FactRow from '../../../components/content/FactRow';
import Words from '../../../components/content/Words';
import Panel from '../../../components/layout/Panel';
import ScrollPage from '../../../components/layout/ScrollPage';
import FailureNotice from '../../../components/status/FailureNotice';
import StatusPill from '../../../components/status/StatusPill';
import { palette } from '../../../constants/colors';
import { radius } from '../../../constants/metrics';
import { useShareCloud } from '../../../hooks/scans/useShareCloud';
import { useFormat } from '../../../hooks/useFormat';
import CanopyFaultNotice from '../CanopyFaultNotice';
import CloudStage from './CloudStage';
import CorrectMarkerButton from './CorrectMarkerButton';
import ScanFacts from './ScanFacts';
import ScanNotices from './ScanNotices';

export default function ReadyScan({ scan, plot, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const shareCloud = useShareCloud(scan, plot);
  const fault = canopyFault(scan, plot);
  const editPlot = () => navigation.navigate('PlotEditor', { plotId: plot.id });

  return (
    <View style={styles.screen}>
      <CloudStage scan={scan} />
      <View style={styles.sheet}>
        <ScrollPage>
          {fault && (
            <CanopyFaultNotice canopy={{ ...scan, fault }} plot={plot} onEditPlot={editPlot} />
          )}
          <Panel
            title={format.dateTime(scan.capturedAt, plot.timeZone)}
            badge={
              scan.sample ? (
                <StatusPill tone="info" label={t('scans.sample.title')} />
              ) : (
                <StatusPill tone="good" label={t('terms.scanStatus.ready')} />
              )
            }
          >
            {scan.label && <Words>{scan.label}</Words>}
            <CanopyMeasures scan={scan} />
            {!countsGapsAsCanopy(scan, plot) && (
              <>
                <FactRow
                  name={t('scans.result.crownWidth')}
                  value={format.measure('length', scan.crownWidthM)}
                />
                <Words variant="caption">{t('scans.result.separateTrees')}</Words>
              </>
            )}
          </Panel>
          <ScanNotices scan={scan} plot={plot} />
          {!fault && (
            <ActionButton
              label={t('scans.result.dose')}
              icon="flask-outline"
              onPress={() => navigation.navigate('Dose', { plotId: plot.id, scanId: scan.id })}
            />
          )}
          <ScanFacts scan={scan} plot={plot} />
          <FailureNotice failure={shareCloud.failure} />
          <ActionButton
            kind="tinted"
            label={t('scans.result.sharePly')}
            icon="share-outline"
            busy={shareCloud.busy}
            onPress={shareCloud.run}
          />
          <CorrectMarkerButton scan={scan} />
          {children}
        </ScrollPage>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.forest },
  sheet: {
    flex: 1,
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
});
