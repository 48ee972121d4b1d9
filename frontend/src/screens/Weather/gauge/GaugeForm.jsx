import { gaugeReadingSchema } from '@leafwall/core/records/schemas/gaugeReading.js';
import { addDays, dayOf } from '@leafwall/core/time/days.js';
import { useTranslation } from 'react-i18next';
import { boolean } from 'yup';
import Words from '../../../components/content/Words';
import FormPanel from '../../../components/forms/FormPanel';
import MeasureField from '../../../components/forms/MeasureField';
import WhenField from '../../../components/forms/WhenField';
import TickRow from '../../../components/inputs/TickRow';
import { useRecordWriter } from '../../../hooks/data/useRecordWriter';
import { useServices } from '../../../hooks/useServices';

const schema = gaugeReadingSchema.pick(['day', 'rainMm']).shape({ everyPlot: boolean() });

/** A day's rain for a workspace's `plots`. With a `plot`, it is for that one unless ticked for all. */
export default function GaugeForm({ plot, plots, onClose }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { workspaceId, timeZone } = plot ?? plots[0];
  const writer = useRecordWriter(workspaceId);
  const today = dayOf(clock.now(), timeZone);
  const everyPlotText = t('today.gauge.everyPlot', { plots: plots.length });

  const save = ({ everyPlot, ...reading }) =>
    writer.createMany(
      'gaugeReadings',
      (everyPlot ? plots : [plot]).map(({ id }) => ({
        ...reading,
        plotId: id,
        readAt: clock.now(),
      })),
    );

  return (
    <FormPanel
      title={t('today.gauge.title')}
      schema={schema}
      initialValues={{ day: addDays(today, -1), rainMm: null, everyPlot: !plot }}
      submit={{ icon: 'checkmark', label: t('common.save') }}
      onSubmit={save}
      onClose={onClose}
    >
      {({ values, setFieldValue }) => (
        <>
          <WhenField name="day" label={t('today.gauge.day')} latest={today} />
          <MeasureField
            name="rainMm"
            quantity="rain"
            label={t('weather.reading.rainMm')}
            hint={t('today.gauge.hint')}
          />
          {plots.length > 1 &&
            (plot ? (
              <TickRow
                title={everyPlotText}
                ticked={values.everyPlot}
                onChange={(ticked) => setFieldValue('everyPlot', ticked)}
              />
            ) : (
              <Words variant="label">{everyPlotText}</Words>
            ))}
        </>
      )}
    </FormPanel>
  );
}
