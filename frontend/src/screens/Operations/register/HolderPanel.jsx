import { holderOf, holderSchema } from '@leafwall/core/records/schemas/holder.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FactRow from '../../../components/content/FactRow';
import FormField from '../../../components/forms/FormField';
import FormPanel from '../../../components/forms/FormPanel';
import Panel from '../../../components/layout/Panel';
import { useRole } from '../../../hooks/account/useRole';
import { useWorkspace } from '../../../hooks/account/useWorkspace';
import { useRecords } from '../../../hooks/data/useRecords';
import { useRecordWriter } from '../../../hooks/data/useRecordWriter';

const FIELDS = Object.keys(holderSchema.fields);

export default function HolderPanel() {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  const { workspace } = useWorkspace();
  const { records: holders } = useRecords('holders');
  const { create, update } = useRecordWriter();
  const [editing, setEditing] = useState(false);
  if (!workspace) return null;

  const holder = holderOf(holders, { name: workspace.givenName });
  const save = (values) =>
    holder.id ? update('holders', holder.id, values) : create('holders', values);

  return (
    <Panel
      icon="person-outline"
      title={t('register.holder')}
      link={canEdit ? { label: t('common.edit'), onPress: () => setEditing(true) } : null}
    >
      {FIELDS.map((field) => (
        <FactRow key={field} name={t(`register.field.${field}`)} value={holder[field]} />
      ))}
      {editing && (
        <FormPanel
          title={t('register.holder')}
          schema={holderSchema}
          initialValues={holder}
          submit={{ label: t('common.save'), icon: 'checkmark' }}
          onSubmit={save}
          onClose={() => setEditing(false)}
        >
          {FIELDS.map((field) => (
            <FormField key={field} name={field} label={t(`register.field.${field}`)} />
          ))}
        </FormPanel>
      )}
    </Panel>
  );
}
