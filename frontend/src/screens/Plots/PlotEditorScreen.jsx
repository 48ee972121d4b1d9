import { boundaryFields } from '@leafwall/core/geo/boundaryFields.js';
import { plotFieldsSchema } from '@leafwall/core/records/schemas/plot.js';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Form from '../../components/forms/Form';
import FormField from '../../components/forms/FormField';
import LeaveGuard from '../../components/forms/LeaveGuard';
import SubmitButton from '../../components/forms/SubmitButton';
import Panel from '../../components/layout/Panel';
import ScrollPage from '../../components/layout/ScrollPage';
import BlankState from '../../components/status/BlankState';
import { useRole } from '../../hooks/account/useRole';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useDraft } from '../../hooks/data/useDraft';
import { useRecordWriter } from '../../hooks/data/useRecordWriter';
import { usePlot } from '../../hooks/plots/usePlot';
import { changedFields } from '../../utils/changedFields';
import { phoneTimeZone } from '../../utils/phoneTimeZone';
import BoundaryPanel from './editor/BoundaryPanel';
import CropFields from './editor/CropFields';
import DeletePlotPanel from './editor/DeletePlotPanel';
import PlantingPanel from './editor/PlantingPanel';

const schema = plotFieldsSchema.omit(['areaHa', 'timeZone']);

const formValuesOf = (plot) =>
  Object.fromEntries(Object.keys(schema.fields).map((field) => [field, plot?.[field] ?? null]));

const withDerivedFields = (values) =>
  values.boundary ? { ...values, ...boundaryFields(values.boundary, phoneTimeZone()) } : values;

export default function PlotEditorScreen({ navigation }) {
  const { t } = useTranslation();
  const plot = usePlot();
  const { workspace } = useWorkspace();
  const { canEdit } = useRole();
  const writer = useRecordWriter();
  const sketch = useDraft(`boundary-${plot?.id ?? workspace?.id}`);
  const [opened] = useState(() => formValuesOf(plot));
  const [deleting, setDeleting] = useState(false);

  const title = plot ? t('navigation.editPlot') : t('plots.editor.newTitle');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  async function create(values) {
    const plotId = await writer.create('plots', withDerivedFields(values));
    await sketch.clear();
    navigation.replace('PlotDetail', { plotId });
  }

  async function update(values) {
    const changes = changedFields(opened, values);
    await writer.update('plots', plot.id, withDerivedFields(changes));
    if (changes.boundary) await sketch.clear();
    navigation.goBack();
  }

  // A role can be taken away while the form is open.
  if (!canEdit) {
    return (
      <BlankState
        icon="eye-outline"
        title={t('plots.home.viewOnly')}
        message={t('plots.editor.viewOnly')}
      />
    );
  }
  return (
    <Form schema={schema} initialValues={opened} onSubmit={plot ? update : create}>
      {!deleting && <LeaveGuard />}
      <ScrollPage>
        <Panel>
          <FormField name="name" label={t('plots.field.name')} autoCapitalize="words" />
          <CropFields />
        </Panel>
        <PlantingPanel />
        <BoundaryPanel sketch={sketch} />
        <SubmitButton icon="checkmark" label={t('plots.editor.save')} />
        {plot && (
          <ActionButton
            kind="destroy"
            icon="trash-outline"
            label={t('plots.delete.open')}
            onPress={() => setDeleting(true)}
          />
        )}
      </ScrollPage>
      {deleting && (
        <DeletePlotPanel plot={plot} sketch={sketch} onClose={() => setDeleting(false)} />
      )}
    </Form>
  );
}
