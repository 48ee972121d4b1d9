import { canopyFault, tapeCanopy } from '@leafwall/core/canopy/canopy.js';
import { formOf } from '@leafwall/core/canopy/plotForm.js';
import { plotFieldsSchema, tapeSchema } from '@leafwall/core/records/schemas/plot.js';
import { dayOf } from '@leafwall/core/time/days.js';
import { useTranslation } from 'react-i18next';
import FactRow from '../../../components/content/FactRow';
import FormChoice from '../../../components/forms/FormChoice';
import FormPanel from '../../../components/forms/FormPanel';
import MeasureField from '../../../components/forms/MeasureField';
import SideBySide from '../../../components/layout/SideBySide';
import { useRecordWriter } from '../../../hooks/data/useRecordWriter';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../hooks/useServices';
import CanopyFaultNotice from '../CanopyFaultNotice';
import TapePicture from './TapePicture';

const schema = tapeSchema.pick(['heightM', 'widthM']).concat(plotFieldsSchema.pick(['form']));

function TapeResult({ typed, plot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const canopy = tapeCanopy(typed, { ...plot, form: typed.form });
  if (canopyFault(canopy, plot)) return <CanopyFaultNotice canopy={canopy} plot={plot} />;
  return (
    <FactRow name={t('terms.measure.trvM3Ha')} value={format.measure('trv', canopy.trvM3Ha)} />
  );
}

export default function TapePanel({ plot, onClose }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const writer = useRecordWriter();

  const save = ({ form, heightM, widthM }) =>
    writer.update('plots', plot.id, {
      form,
      tape: { heightM, widthM, measuredOn: dayOf(clock.now(), plot.timeZone) },
    });

  return (
    <FormPanel
      title={t('canopy.tape.measure')}
      schema={schema}
      initialValues={{ heightM: null, widthM: null, ...plot.tape, form: plot.form }}
      submit={{ label: t('canopy.tape.save'), icon: 'checkmark' }}
      onSubmit={save}
      onClose={onClose}
    >
      {({ values }) => (
        <>
          <TapePicture form={formOf({ ...plot, form: values.form })} />
          <SideBySide>
            <MeasureField
              name="heightM"
              quantity="length"
              label={t('terms.measure.heightM')}
              hint={t('canopy.tape.heightHint')}
            />
            <MeasureField
              name="widthM"
              quantity="length"
              label={t('canopy.tape.width')}
              hint={t('canopy.tape.widthHint')}
            />
          </SideBySide>
          <FormChoice plot={plot} />
          {schema.isValidSync(values) && <TapeResult typed={values} plot={plot} />}
        </>
      )}
    </FormPanel>
  );
}
