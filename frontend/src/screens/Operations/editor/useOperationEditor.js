import { sprayDefaults } from '@leafwall/core/spraying/sprayRecord.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../hooks/account/useProfile';
import { useSession } from '../../../hooks/account/useSession';
import { useRecordWriter } from '../../../hooks/data/useRecordWriter';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../hooks/useServices';
import { changedFields } from '../../../utils/changedFields';
import {
  asJustDone,
  blankOperationForm,
  editedFields,
  pick,
  toChanges,
  toOperationFields,
  toOperationForm,
} from './operationForm';
import { operationFormSchema } from './operationFormSchema';
import { toSharedMix, withSharedChanges } from './sharedMix';

const WHEN = ['day', 'startTime', 'endTime'];
/** Several operations take these from the form only if the user changed them. */
const SHARED_IF_CHANGED = ['status', 'operator', 'sprayer', 'bbchStage', 'notes'];

export const isEdited = ({ fields }) => Object.keys(fields).length > 0;

/**
 * The form of a `task` on the saved `operations`, or of new ones on some of the `plots`.
 * `draftsOf(values)` gives each ticked plot's `{ plot, saved, fields }`, which `save` stores.
 */
export function useOperationEditor({ task, operations, plots }) {
  const { t } = useTranslation();
  const { units } = useFormat();
  const { clock } = useServices();
  const { user } = useSession();
  const userName = useProfile().profile.displayName;
  const { newId, saveTogether, updateMany } = useRecordWriter();
  const savedOn = (plot) => operations.find(({ plotId }) => plotId === plot.id);

  function formOf(plot) {
    if (task === 'add') return blankOperationForm(plot, clock.now());
    const form = toOperationForm(savedOn(plot), plot, units);
    return task === 'finish' ? asJustDone(form, { plot, now: clock.now(), userName }) : form;
  }

  const [schema] = useState(() => operationFormSchema(plots[0], clock.now));
  const [initialValues] = useState(() => ({
    ...formOf(plots[0]),
    // Several plots keep their own area and, once saved, their own mix.
    ...(plots.length > 1 && { treatedAreaHa: null, products: [] }),
    sharedMix: operations.length > 1 ? toSharedMix(operations[0].products) : [],
    plotIds: task === 'add' && plots.length > 1 ? [] : plots.map(({ id }) => id),
    reason: null,
  }));

  function valuesOn(plot, values) {
    if (plots.length === 1) return values;
    if (task === 'add') return { ...values, ...sprayDefaults(plot) };
    const changed = changedFields(initialValues, pick(values, SHARED_IF_CHANGED));
    const form = formOf(plot);
    const products = withSharedChanges(form.products, initialValues.sharedMix, values.sharedMix);
    return { ...form, ...pick(values, WHEN), ...changed, products };
  }

  const draftsOf = (values) =>
    plots
      .filter(({ id }) => values.plotIds.includes(id))
      .map((plot) => {
        const saved = savedOn(plot);
        const fieldsOf = saved ? editedFields : toOperationFields;
        const context = { saved, plot, units, t, now: clock.now() };
        return { plot, saved, fields: fieldsOf(valuesOn(plot, values), context) };
      });

  function create(values) {
    const batchId = values.plotIds.length > 1 ? newId() : null;
    const created = draftsOf(values).map(({ plot, fields }) => ({
      kind: 'create',
      collection: 'operations',
      fields: { ...fields, plotId: plot.id, batchId },
    }));
    return saveTogether(created);
  }

  function update(values) {
    const correction = { userId: user.uid, userName, now: clock.now(), reason: values.reason };
    const edits = draftsOf(values)
      .filter(isEdited)
      .map(({ saved, fields }) => ({
        id: saved.id,
        changes: toChanges(saved, fields, correction),
      }));
    return updateMany('operations', edits);
  }

  return { schema, initialValues, draftsOf, save: task === 'add' ? create : update };
}
