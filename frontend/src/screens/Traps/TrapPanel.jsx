import { trapSchema } from '@leafwall/core/records/schemas/trap.js';
import { trapPestsOf, USUAL_THRESHOLDS } from '@leafwall/core/traps/pests.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import ChoiceField from '../../components/forms/ChoiceField';
import FormField from '../../components/forms/FormField';
import FormPanel from '../../components/forms/FormPanel';
import NumberField from '../../components/forms/NumberField';
import WhenField from '../../components/forms/WhenField';
import TickRow from '../../components/inputs/TickRow';
import FailureNotice from '../../components/status/FailureNotice';
import { usePlot } from '../../hooks/plots/usePlot';
import { useTraps } from '../../hooks/traps/useTraps';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormField } from '../../hooks/useFormField';
import { changedFields } from '../../utils/changedFields';
import { trapTitle } from './trapText';

const schema = trapSchema.omit(['plotId']);

const pestWithThreshold = (pest) => ({ pest, threshold: USUAL_THRESHOLDS[pest] });

function PestField({ pests }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  return (
    <ChoiceField
      name="pest"
      label={t('traps.field.pest')}
      options={pests}
      labelOf={(pest) => t(`infection.model.${pest}`)}
      onChange={(pest) => setValues({ ...values, ...pestWithThreshold(pest) })}
    />
  );
}

function EndOfTrap({ onRemove }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { value, setValue } = useFormField('takenDown');
  const removal = useAction(async () => {
    const question = { title: t('traps.deleteTitle'), message: t('traps.deleteMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.delete') })) await onRemove();
  });
  return (
    <>
      <TickRow
        title={t('traps.state.takenDown')}
        subtitle={t('traps.takenDownHint')}
        ticked={value}
        onChange={setValue}
      />
      <FailureNotice failure={removal.failure} />
      <ActionButton
        kind="destroy"
        icon="trash-outline"
        label={t('traps.delete')}
        onPress={removal.run}
      />
    </>
  );
}

/** Adds a trap, or edits `trap`. */
export default function TrapPanel({ trap, onClose }) {
  const { t } = useTranslation();
  const plot = usePlot();
  const { today, addTrap, editTrap, removeTrap } = useTraps(plot);
  const pests = trapPestsOf(plot);
  const opened = schema.cast(trap ?? { ...pestWithThreshold(pests[0]), placedOn: today }, {
    stripUnknown: true,
  });

  return (
    <FormPanel
      title={trap ? trapTitle(trap, t) : t('traps.add')}
      schema={schema}
      initialValues={opened}
      submit={{ icon: 'checkmark', label: t('common.save') }}
      onSubmit={(values) =>
        trap ? editTrap(trap, changedFields(opened, values)) : addTrap(values)
      }
      onClose={onClose}
    >
      {({ values }) => (
        <>
          {!trap && <PestField pests={pests} />}
          <FormField
            name="name"
            label={t('traps.field.name')}
            hint={t(values.pest === 'otherPest' ? 'traps.otherPestHint' : 'traps.nameHint')}
          />
          <NumberField
            name="threshold"
            label={t('traps.weeklyThreshold')}
            hint={t('traps.thresholdHint')}
            thousands
          />
          <WhenField name="placedOn" label={t('traps.field.placedOn')} latest={today} />
          {trap && <EndOfTrap onRemove={() => removeTrap(trap).then(onClose)} />}
        </>
      )}
    </FormPanel>
  );
}
