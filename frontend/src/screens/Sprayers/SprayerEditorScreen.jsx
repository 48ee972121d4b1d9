import { sprayerSchema } from '@leafwall/core/records/schemas/sprayer.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Form from '../../components/forms/Form';
import FormField from '../../components/forms/FormField';
import LeaveGuard from '../../components/forms/LeaveGuard';
import MeasureField from '../../components/forms/MeasureField';
import SprayerField from '../../components/forms/SprayerField';
import SubmitButton from '../../components/forms/SubmitButton';
import AnswerPage from '../../components/layout/AnswerPage';
import Panel from '../../components/layout/Panel';
import FailureNotice from '../../components/status/FailureNotice';
import { useRecordEditor } from '../../hooks/data/useRecordEditor';
import { fold } from '../../utils/textSearch';
import DrivingPanel from './DrivingPanel';
import NozzlesPanel from './NozzlesPanel';

const BLANK_SPRAYER = { ...sprayerSchema.getDefault(), name: '', type: null, tankL: null };

const schemaBeside = (others) =>
  sprayerSchema.shape({
    name: sprayerSchema.fields.name.test('new', { key: 'sprayers.nameTaken' }, (name = '') =>
      others.every((other) => fold(other.name) !== fold(name)),
    ),
  });

export default function SprayerEditorScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const { saved, others, save, deletion } = useRecordEditor('sprayers', params.sprayerId);
  const [schema] = useState(() => schemaBeside(others));
  const remove = () =>
    deletion.run({
      title: t('sprayers.deleteTitle', { name: saved.name }),
      message: t('sprayers.deleteMessage'),
    });

  return (
    <Form schema={schema} initialValues={saved ?? BLANK_SPRAYER} onSubmit={save}>
      <AnswerPage footer={<SubmitButton icon="checkmark" label={t('common.save')} />}>
        {!deletion.busy && <LeaveGuard />}
        <Panel>
          <FormField name="name" label={t('sprayers.field.name')} />
          <SprayerField name="type" label={t('sprayers.field.type')} />
          <MeasureField name="tankL" quantity="water" label={t('dose.tank')} />
          <FormField
            name="registration"
            label={t('sprayers.field.registration')}
            hint={t('sprayers.hint.registration')}
          />
        </Panel>
        <DrivingPanel />
        <NozzlesPanel />
        <FailureNotice failure={deletion.failure} />
        {saved && (
          <ActionButton
            kind="destroy"
            icon="trash-outline"
            label={t('sprayers.delete')}
            onPress={remove}
          />
        )}
      </AnswerPage>
    </Form>
  );
}
