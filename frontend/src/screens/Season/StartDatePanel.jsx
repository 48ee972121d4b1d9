import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import FormPanel from '../../components/forms/FormPanel';
import WhenField from '../../components/forms/WhenField';
import { useRecordWriter } from '../../hooks/data/useRecordWriter';
import { usePlot } from '../../hooks/plots/usePlot';
import { useFormat } from '../../hooks/useFormat';
import { seasonDay } from './seasonDay';

/** Asks for the `day` on which a model starts. `fieldsFor(day)` gives the plot's changed fields. */
export default function StartDatePanel({ title, day, today, fieldsFor, onClose, ...field }) {
  const { t } = useTranslation();
  const format = useFormat();
  const plot = usePlot();
  const writer = useRecordWriter();
  return (
    <FormPanel
      title={title}
      schema={object({ day: seasonDay(plot, today, format) })}
      initialValues={{ day }}
      submit={{ icon: 'checkmark', label: t('common.save') }}
      onSubmit={(values) => writer.update('plots', plot.id, fieldsFor(values.day))}
      onClose={onClose}
    >
      <WhenField name="day" opensAt={today} latest={today} clearable {...field} />
    </FormPanel>
  );
}
