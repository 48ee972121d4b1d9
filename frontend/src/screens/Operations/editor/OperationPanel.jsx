import { isDoneSpray } from '@leafwall/core/spraying/intervals.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormPanel from '../../../components/forms/FormPanel';
import NoticeBox from '../../../components/status/NoticeBox';
import { useWorkByPlot } from '../../../hooks/spraying/useWorkByPlot';
import { useConfirm } from '../../../hooks/useConfirm';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import WorkNotices from '../WorkNotices';
import { correctionEffects } from './correctionEffects';
import OperationFields from './OperationFields';
import { isEdited, useOperationEditor } from './useOperationEditor';

const asOperation = ({ plot, saved, fields }) => ({ ...saved, ...fields, plotId: plot.id });

/**
 * `task` is 'add', on some of the `plots`, or 'edit', 'finish' or 'correct', on the `operations` of
 * one job. These stay as they were when it opened, since that is what the user confirms.
 */
export default function OperationPanel({ task, operations = [], plots, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const confirm = useConfirm();
  const { plotOf } = useWorkByPlot();
  const [subject] = useState(() => ({ task, operations, plots: plots ?? operations.map(plotOf) }));
  const { schema, initialValues, draftsOf, save } = useOperationEditor(subject);
  const correctsSpray = subject.operations.some(isDoneSpray);
  const effectsOf = (drafts) => correctionEffects(drafts, { now, t, format }).join('\n');

  const confirmCorrection = (values) =>
    !draftsOf(values).some(isEdited) ||
    confirm({
      title: t('operations.confirmCorrection'),
      message: `${effectsOf(draftsOf(values)) || t('operations.liftsNoBan')}\n\n${t('operations.correctionIsLogged')}`,
      confirmLabel: t('operations.correct'),
      cancelLabel: t('forms.keepEditing'),
    });

  function noticesOf(drafts) {
    const effects = correctsSpray && effectsOf(drafts);
    return (
      <>
        {Boolean(effects) && <NoticeBox tone="danger" message={effects} />}
        <WorkNotices operations={drafts.map(asOperation)} />
      </>
    );
  }

  return (
    <FormPanel
      title={t(`operations.task.${task}`)}
      schema={schema}
      initialValues={initialValues}
      submit={{ label: t('common.save'), icon: 'checkmark' }}
      confirmSubmit={correctsSpray ? confirmCorrection : undefined}
      onSubmit={save}
      onClose={onClose}
    >
      {({ values }) => <OperationFields {...subject} notices={noticesOf(draftsOf(values))} />}
    </FormPanel>
  );
}
