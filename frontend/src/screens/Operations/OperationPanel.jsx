import { OPERATION_STATUSES, OPERATION_TYPES } from '@leafwall/core/records/enums.js';
import { dayOf } from '@leafwall/core/time/days.js';
import { clockTimeOf } from '@leafwall/core/time/hours.js';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/forms/ChoiceField';
import FormField from '../../components/forms/FormField';
import FormPanel from '../../components/forms/FormPanel';
import WhenField from '../../components/forms/WhenField';
import NoticeBox from '../../components/status/NoticeBox';
import { useRecordWriter } from '../../hooks/data/useRecordWriter';
import { usePlot } from '../../hooks/plots/usePlot';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { changedFields } from '../../utils/changedFields';
import ClashNotices from './ClashNotices';
import MissingNotice from './MissingNotice';
import {
  asJustDone,
  blankOperationForm,
  operationFormSchema,
  toOperationFields,
  toOperationForm,
} from './operationForm';
import SprayFields from './SprayFields';
import TimeFields from './TimeFields';

/** Adds an operation, edits the `saved` one, or marks it done: `task` is add, edit or finish. */
export default function OperationPanel({ task, saved, onClose }) {
  const { t } = useTranslation();
  const { units } = useFormat();
  const { clock } = useServices();
  const plot = usePlot();
  const { create, update } = useRecordWriter();
  const now = useNow();
  const today = dayOf(now, plot.timeZone);
  const timeNow = clockTimeOf(now, plot.timeZone);
  const form = saved ? toOperationForm(saved, plot, units) : blankOperationForm(plot, today);
  const fieldsOf = (values) =>
    toOperationFields(values, { saved, timeZone: plot.timeZone, now: clock.now() });

  const save = (values) =>
    saved
      ? update('operations', saved.id, changedFields(saved, fieldsOf(values)))
      : create('operations', { ...fieldsOf(values), plotId: plot.id });

  return (
    <FormPanel
      title={t(`operations.task.${task}`)}
      schema={operationFormSchema(today, timeNow)}
      initialValues={task === 'finish' ? asJustDone(form, today, timeNow) : form}
      submit={{ label: t('common.save'), icon: 'checkmark' }}
      onSubmit={save}
      onClose={onClose}
    >
      {({ values }) => (
        <>
          {task !== 'finish' && (
            <>
              <ChoiceField
                name="type"
                label={t('operations.type')}
                options={OPERATION_TYPES}
                labelOf={(type) => t(`terms.operationType.${type}`)}
              />
              <ChoiceField
                name="status"
                label={t('operations.status')}
                options={saved ? OPERATION_STATUSES : ['planned', 'done']}
                labelOf={(status) => t(`terms.operationStatus.${status}`)}
              />
            </>
          )}
          {saved?.type === 'spray' && values.type !== 'spray' && (
            <NoticeBox tone="caution" message={t('operations.dropsRecord')} />
          )}
          <WhenField
            name="day"
            label={values.status === 'done' ? t('operations.doneOn') : t('operations.date')}
            latest={values.status === 'done' ? today : undefined}
          />
          {task === 'finish' && values.type === 'spray' && <TimeFields />}
          <ClashNotices operation={fieldsOf(values)} plot={plot} />
          <FormField name="notes" label={t('operations.notes')} multiline />
          <SprayFields withTimes={task !== 'finish'} />
          <MissingNotice operation={values} />
        </>
      )}
    </FormPanel>
  );
}
