import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../../components/buttons/ActionButton';
import CanopyMeasures from '../../../components/content/CanopyMeasures';
import Words from '../../../components/content/Words';
import Panel from '../../../components/layout/Panel';
import ScrollPage from '../../../components/layout/ScrollPage';
import PlaceNotice from '../../../components/map/PlaceNotice';
import FailureNotice from '../../../components/status/FailureNotice';
import NoticeBox from '../../../components/status/NoticeBox';
import StatusPill from '../../../components/status/StatusPill';
import { palette } from '../../../constants/colors';
import { radius } from '../../../constants/metrics';
import { useShareCloud } from '../../../hooks/scans/useShareCloud';
import { useFormat } from '../../../hooks/useFormat';
import CloudStage from './CloudStage';
import ScanFacts from './ScanFacts';

/** From this share of gaps on, TRV overstates the foliage enough to matter to a dose. */
const NOTABLE_GAP_SHARE = 0.1;

export default function ReadyScan({ scan, plot, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const shareCloud = useShareCloud(scan, plot);

  return (
    <View style={styles.screen}>
      <CloudStage scan={scan} />
      <View style={styles.sheet}>
        <ScrollPage>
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
            <CanopyMeasures scan={scan} />
            <Words variant="caption">{t('scans.result.meaning')}</Words>
          </Panel>
          {scan.gapShare >= NOTABLE_GAP_SHARE && (
            <NoticeBox
              tone="caution"
              message={t('scans.result.manyGaps', {
                share: format.measure('percent', 100 * scan.gapShare),
              })}
            />
          )}
          {scan.sample && <NoticeBox message={t('scans.sample.note')} />}
          <PlaceNotice place={scan} plot={plot} />
          <ActionButton
            label={t('scans.result.dose')}
            icon="flask-outline"
            onPress={() => navigation.navigate('Dose', { plotId: plot.id, scanId: scan.id })}
          />
          <ScanFacts scan={scan} plot={plot} />
          <FailureNotice failure={shareCloud.failure} />
          <ActionButton
            kind="tinted"
            label={t('scans.result.sharePly')}
            icon="share-outline"
            busy={shareCloud.busy}
            onPress={shareCloud.run}
          />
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
