import { newestCaptureFirst } from '@leafwall/core/records/newestCaptureFirst.js';
import { useTranslation } from 'react-i18next';
import ScrollPage from '../../components/layout/ScrollPage';
import PlotMap from '../../components/map/PlotMap';
import { tones } from '../../constants/colors';
import { useRecords } from '../../hooks/data/useRecords';
import { usePlot } from '../../hooks/plots/usePlot';
import { useFormat } from '../../hooks/useFormat';
import ObservationsPanel from '../Diagnosis/ObservationsPanel';
import IntervalNotices from '../Operations/IntervalNotices';
import SeasonLinks from '../Season/SeasonLinks';
import AdvicePanel from '../Weather/advice/AdvicePanel';
import LatestCanopy from './overview/LatestCanopy';
import PlotFacts from './overview/PlotFacts';
import Shortcuts from './overview/Shortcuts';

/** Each pin is a native view, and Mapbox advises under 100 of them. */
const MOST_PINS = 50;

// One that was flagged to the plot's centre was not seen there, so it gets no pin.
const newestPlaced = (observations) =>
  observations
    .filter(({ locationSource }) => locationSource !== 'centroid')
    .sort(newestCaptureFirst)
    .slice(0, MOST_PINS);

export default function OverviewScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const plot = usePlot();
  const { records: observations } = useRecords('observations', plot.id);

  const toPin = ({ id, location, capturedAt }) => ({
    id,
    point: location,
    color: tones.caution.mark,
    label: t('plots.overview.observationPin', { when: format.dateTime(capturedAt, plot.timeZone) }),
    onPress: () => navigation.navigate('Observation', { plotId: plot.id, observationId: id }),
  });

  return (
    <ScrollPage>
      <IntervalNotices />
      <AdvicePanel />
      <Shortcuts plotId={plot.id} />
      <PlotMap
        boundary={plot.boundary}
        points={newestPlaced(observations).map(toPin)}
        height={200}
      />
      <SeasonLinks />
      <LatestCanopy plot={plot} />
      <PlotFacts plot={plot} />
      <ObservationsPanel />
    </ScrollPage>
  );
}
