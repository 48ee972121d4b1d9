import { fittedToPlot, plotSnapshot } from '@leafwall/core/spraying/sprayRecord.js';
import { useFormikContext } from 'formik';
import isEqual from 'react-fast-compare';
import { useTranslation } from 'react-i18next';
import TickRow from '../../../components/inputs/TickRow';
import { useFormat } from '../../../hooks/useFormat';
import { cropText } from '../../Plots/cropText';
import { pick } from './operationForm';

/** For work that was done while its plot had a wrong crop, variety, parcel or boundary. */
export default function PlotUpdateTick({ plot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, initialValues, setValues } = useFormikContext();
  const plotNow = plotSnapshot(plot);
  if (!initialValues.plotWhenDone || isEqual(initialValues.plotWhenDone, plotNow)) return null;

  const updated = { plotWhenDone: plotNow, ...fittedToPlot(values, plot) };
  const asRecorded = pick(initialValues, Object.keys(updated));
  const facts = [cropText(plot, t), plot.parcelRef, format.measure('area', plot.areaHa)];
  return (
    <TickRow
      title={t('operations.takePlotAsNow')}
      subtitle={facts.filter(Boolean).join(' · ')}
      ticked={isEqual(values.plotWhenDone, plotNow)}
      onChange={(wanted) => setValues({ ...values, ...(wanted ? updated : asRecorded) })}
    />
  );
}
