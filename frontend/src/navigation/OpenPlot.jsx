import { useTranslation } from 'react-i18next';
import BusyState from '../components/status/BusyState';
import MissingRecord from '../components/status/MissingRecord';
import { useRecord } from '../hooks/data/useRecord';
import { OpenPlotContext } from './OpenPlotContext';

/** A plot can vanish while it is open. Its screens are only ever drawn while it exists. */
export default function OpenPlot({ plotId, onLeave, children }) {
  const { t } = useTranslation();
  const { record: plot, loading } = useRecord('plots', plotId);

  if (plot) {
    return (
      <OpenPlotContext key={plotId} value={plot}>
        {children}
      </OpenPlotContext>
    );
  }
  if (loading) return <BusyState message={t('navigation.openingPlot')} />;
  return (
    <MissingRecord
      id={plotId}
      icon="map-outline"
      title={t('navigation.plotGoneTitle')}
      message={t('navigation.plotGone')}
      action={{ label: t('navigation.backToPlots'), onPress: onLeave }}
    />
  );
}
