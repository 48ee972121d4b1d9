import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import Icon from '../../components/Icon';
import CloudViewer from '../../components/point-cloud/CloudViewer';
import TextLink from '../../components/TextLink';
import Words from '../../components/Words';
import { palette } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { useCloud } from '../../hooks/useCloud';
import { useSyncState } from '../../hooks/useSyncState';

const SHARE_OF_SCREEN = 0.4;

/** The dark top of a scan's result: its cloud, or why that is not there yet. */
export default function CloudStage({ scan }) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const { online } = useSyncState();
  const { cloud, failure, retry } = useCloud(scan.modelKey);
  const size = { width: window.width, height: Math.round(window.height * SHARE_OF_SCREEN) };

  if (cloud) return <CloudViewer cloud={cloud} scan={scan} size={size} covered={radius.sheet} />;
  if (!failure) {
    return (
      <View style={[size, styles.message]}>
        <ActivityIndicator size="large" color={palette.lime} />
        <Words color={palette.surface}>{t('scans.cloud.loading')}</Words>
      </View>
    );
  }
  return (
    <View style={[size, styles.message]}>
      <Icon name="cloud-offline-outline" size={32} color={palette.lime} />
      <Words color={palette.surface} centred>
        {online ? t('scans.cloud.failed') : t('scans.cloud.offline')}
      </Words>
      <TextLink label={t('common.retry')} color={palette.lime} onPress={retry} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
});
