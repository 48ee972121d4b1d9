import { PLOT_FORMS } from '@leafwall/core/records/enums.js';
import { optional } from '@leafwall/core/records/schemas/fields.js';
import { plotFieldsSchema } from '@leafwall/core/records/schemas/plot.js';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import Words from '../../../components/content/Words';
import ChoiceField from '../../../components/forms/ChoiceField';
import FormPanel from '../../../components/forms/FormPanel';
import { useRecordWriter } from '../../../hooks/data/useRecordWriter';
import { changedFields } from '../../../utils/changedFields';
import { someNames } from '../../../utils/someNames';
import CropFields from '../editor/CropFields';
import GrowthStageField from '../editor/GrowthStageField';
import PlannedSprayNotice from '../editor/PlannedSprayNotice';
import { plantingChanges } from '../editor/plantingChanges';
import SpacingFields from '../editor/SpacingFields';

const FIELDS = ['growthStage', 'crop', 'species', 'rowSpacingM', 'plantSpacingM', 'form'];
const schema = object(
  Object.fromEntries(FIELDS.map((field) => [field, optional(plotFieldsSchema.fields[field])])),
);

/** Sets the same values on many plots. `onChanged` gets the number of those that had others. */
export default function ChangePlotsPanel({ plots, onChanged, onClose }) {
  const { t } = useTranslation();
  const writer = useRecordWriter();

  async function save(values) {
    const edits = plots
      .map((plot) => ({ id: plot.id, changes: changedFields(plot, plantingChanges(plot, values)) }))
      .filter(({ changes }) => Object.keys(changes).length > 0);
    await writer.updateMany('plots', edits);
    onChanged(edits.length);
  }

  return (
    <FormPanel
      title={t('plots.many.changeTitle', { count: plots.length })}
      schema={schema}
      initialValues={schema.getDefault()}
      submit={{ icon: 'checkmark', label: t('common.save') }}
      onSubmit={save}
      onClose={onClose}
    >
      <Words variant="caption">{someNames(plots)}</Words>
      <Words>{t('plots.many.blankStays')}</Words>
      <GrowthStageField />
      <CropFields clearable />
      <SpacingFields />
      <PlannedSprayNotice plots={plots} />
      <ChoiceField
        name="form"
        label={t('canopy.form.label')}
        options={PLOT_FORMS}
        labelOf={(form) => t(`canopy.form.name.${form}`)}
        clearable
      />
    </FormPanel>
  );
}
