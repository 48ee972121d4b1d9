import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import TextLink from '../../../components/buttons/TextLink';
import Icon from '../../../components/content/Icon';
import Words from '../../../components/content/Words';
import CloudViewer from '../../../components/point-cloud/CloudViewer';
import { palette } from '../../../constants/colors';
import { radius, space } from '../../../constants/metrics';
import { useSyncState } from '../../../hooks/data/useSyncState';
import { useCloud } from '../../../hooks/scans/useCloud';

const SHARE_OF_SCREEN = 0.42;

function NoCloud({ failure, onRetry }) {
  const { t } = useTranslation();
  const { online } = useSyncState();

  if (!failure) {
    return (
      <View style={styles.message}>
        <ActivityIndicator size="large" color={palette.lime} />
        <Words color={palette.surface}>{t('scans.cloud.loading')}</Words>
      </View>
    );
  }
  return (
    <View style={styles.message}>
      <Icon name="cloud-offline-outline" size={32} color={palette.lime} />
      <Words color={palette.surface} pinned centred>
        {online ? t('scans.cloud.failed') : t('scans.cloud.offline')}
      </Words>
      {online && <TextLink label={t('common.retry')} color={palette.lime} onPress={onRetry} />}
    </View>
  );
}

/** The dark top of a scan's result: its cloud, or why that is not there yet. */
export default function CloudStage({ scan }) {
  const { cloud, failure, retry } = useCloud(scan.modelKey);
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const height = Math.round(window.height * SHARE_OF_SCREEN);

  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {cloud && width > 0 ? (
        <CloudViewer cloud={cloud} scan={scan} size={{ width, height }} covered={radius.sheet} />
      ) : (
        <NoCloud failure={failure} onRetry={retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
});
