import { isOutsidePlot } from '@leafwall/core/geo/contains.js';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../status/NoticeBox';

/** Flags a `place` (a scan or observation will do) that is the plot's centre, or outside the plot. */
export default function PlaceNotice({ place, plot }) {
  const { t } = useTranslation();
  if (place.locationSource === 'centroid') {
    return <NoticeBox tone="caution" icon="locate-outline" message={t('plots.place.centroid')} />;
  }
  if (isOutsidePlot(place, plot)) {
    return <NoticeBox tone="caution" message={t('plots.place.outside')} />;
  }
  return null;
}
