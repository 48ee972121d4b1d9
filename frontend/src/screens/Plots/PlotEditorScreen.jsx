import { useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Form from '../../components/forms/Form';
import FormField from '../../components/forms/FormField';
import LeaveGuard from '../../components/forms/LeaveGuard';
import SubmitButton from '../../components/forms/SubmitButton';
import AnswerPage from '../../components/layout/AnswerPage';
import Panel from '../../components/layout/Panel';
import BlankState from '../../components/status/BlankState';
import { useRole } from '../../hooks/account/useRole';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useDraft } from '../../hooks/data/useDraft';
import { useRecordWriter } from '../../hooks/data/useRecordWriter';
import { usePlot } from '../../hooks/plots/usePlot';
import { useConfirm } from '../../hooks/useConfirm';
import { useNow } from '../../hooks/useNow';
import DeletePlotsPanel from './DeletePlotsPanel';
import BoundaryPanel from './editor/BoundaryPanel';
import CropFields from './editor/CropFields';
import {
  changesOf,
  formValuesOf,
  isUnfinished,
  plotFieldsOf,
  plotFormSchema,
} from './editor/editorValues';
import PlantingPanel from './editor/PlantingPanel';

export default function PlotEditorScreen({ navigation }) {
  const { t } = useTranslation();
  const plot = usePlot();
  const { workspace } = useWorkspace();
  const { canEdit } = useRole();
  const writer = useRecordWriter();
  const confirm = useConfirm();
  const thisYear = new Date(useNow()).getFullYear();
  const schema = useMemo(() => plotFormSchema(thisYear), [thisYear]);
  const sketch = useDraft(`boundary-${plot?.id ?? workspace?.id}`);
  const [opened] = useState(() => formValuesOf(plot));
  const [deleting, setDeleting] = useState(false);

  const title = plot ? t('navigation.editPlot') : t('plots.editor.newTitle');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const agreesToDropSketch = () =>
    confirm({
      title: t('plots.editor.dropSketch.title'),
      message: t('plots.editor.dropSketch.message'),
      confirmLabel: t('plots.editor.dropSketch.confirm'),
      cancelLabel: t('forms.keepEditing'),
    });

  async function save(values) {
    if (isUnfinished(sketch.draft, values) && !(await agreesToDropSketch())) return;
    if (plot) {
      await writer.update('plots', plot.id, changesOf(opened, values));
      await sketch.clear();
      navigation.goBack();
    } else {
      const plotId = await writer.create('plots', plotFieldsOf(values));
      await sketch.clear();
      navigation.replace('PlotDetail', { plotId });
    }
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
    <Form schema={schema} initialValues={opened} onSubmit={save}>
      {!deleting && (
        <LeaveGuard
          message={sketch.draft ? t('plots.editor.discardBoundary') : undefined}
          onDiscard={sketch.clear}
        />
      )}
      <AnswerPage footer={<SubmitButton icon="checkmark" label={t('plots.editor.save')} />}>
        <Panel>
          <FormField name="name" label={t('plots.field.name')} autoCapitalize="words" />
          <CropFields />
          <FormField
            name="parcelRef"
            label={t('plots.field.parcelRef')}
            hint={t('plots.editor.parcelRefHint')}
            placeholder={t('plots.editor.optional')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Panel>
        <PlantingPanel />
        <BoundaryPanel sketch={sketch} />
        {plot && (
          <ActionButton
            kind="destroy"
            icon="trash-outline"
            label={t('plots.delete.open')}
            onPress={() => setDeleting(true)}
          />
        )}
      </AnswerPage>
      {deleting && (
        <DeletePlotsPanel
          plots={[plot]}
          onDeleted={() => navigation.popToTop()}
          onClose={() => setDeleting(false)}
        />
      )}
    </Form>
  );
}
