import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOutsidePlot } from '@leafwall/core/geo/contains.js';
import { SCAN_PHOTOS } from '@leafwall/core/records/limits.js';
import MeterBar from '../../../components/status/MeterBar';
import StatusPill from '../../../components/status/StatusPill';
import { space } from '../../../constants/metrics';
import { usePlot } from '../../../hooks/plots/usePlot';

const GPS_PILLS = {
  locating: { tone: 'neutral', icon: 'locate-outline' },
  centroid: { tone: 'caution', icon: 'locate-outline' },
  outside: { tone: 'caution' },
  inside: { tone: 'good', icon: 'location-outline' },
};

function gpsStateOf(place, locating, plot) {
  if (locating) return 'locating';
  if (place.locationSource === 'centroid') return 'centroid';
  return isOutsidePlot(place, plot) ? 'outside' : 'inside';
}

/** The count towards the least number of photos, and where the scan will be recorded. */
export default function WalkStatus({ photoCount, place, locating }) {
  const { t } = useTranslation();
  const gps = gpsStateOf(place, locating, usePlot());
  const counts = { taken: photoCount, least: SCAN_PHOTOS.min };
  const enough = photoCount >= SCAN_PHOTOS.min;

  return (
    <View style={styles.row}>
      <View style={styles.count}>
        <MeterBar
          share={enough ? 1 : photoCount / SCAN_PHOTOS.min}
          label={t('scans.count.label')}
          text={enough ? t('scans.count.enough', counts) : t('scans.count.towards', counts)}
        />
      </View>
      <StatusPill {...GPS_PILLS[gps]} label={t(`scans.gps.${gps}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  count: { flexGrow: 1, flexBasis: 120 },
});
