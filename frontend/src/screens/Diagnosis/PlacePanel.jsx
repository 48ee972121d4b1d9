import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import PlaceNotice from '../../components/map/PlaceNotice';
import PlotMap from '../../components/map/PlotMap';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { tones } from '../../constants/colors';
import { usePlot } from '../../hooks/plots/usePlot';
import { useAction } from '../../hooks/useAction';
import { coordinatesText } from '../../utils/coordinatesText';

const pinAt = (point) => [{ id: 'observation', point, color: tones.caution.mark }];

/** Where an observation was made. With `onMove`, the user can correct it on the map. */
export default function PlacePanel({ place, locating, fromGallery, onMove }) {
  const { t } = useTranslation();
  const plot = usePlot();
  const [movedTo, setMovedTo] = useState(null);
  const move = useAction(async () => {
    await onMove({ location: movedTo, locationSource: 'manual', locationAccuracyM: null });
    setMovedTo(null);
  });
  const link = onMove && {
    label: t('diagnosis.place.correct'),
    onPress: () => setMovedTo(place.location),
  };

  return (
    <Panel icon="location-outline" title={t('diagnosis.place.title')} link={link}>
      {locating ? (
        <Words>{t('diagnosis.place.locating')}</Words>
      ) : (
        <>
          {fromGallery && place.locationSource === 'gps' && (
            <NoticeBox message={t('diagnosis.place.fromGallery')} />
          )}
          <PlaceNotice place={place} plot={plot} />
          <PlotMap boundary={plot.boundary} points={pinAt(place.location)} height={140} />
          <Words variant="caption" selectable>
            {t(`diagnosis.place.source.${place.locationSource}`, {
              coordinates: coordinatesText(place.location),
            })}
          </Words>
        </>
      )}
      {movedTo && (
        <SlideUpPanel
          title={t('diagnosis.place.tap')}
          onClose={() => setMovedTo(null)}
          footer={
            <ActionButton
              label={t('diagnosis.place.use')}
              disabled={movedTo === place.location}
              busy={move.busy}
              onPress={move.run}
            />
          }
        >
          <FailureNotice failure={move.failure} />
          <PlotMap
            boundary={plot.boundary}
            points={pinAt(movedTo)}
            height={340}
            onPressPoint={setMovedTo}
          />
        </SlideUpPanel>
      )}
    </Panel>
  );
}
