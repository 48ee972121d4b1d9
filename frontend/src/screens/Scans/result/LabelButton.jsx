import { scanSchema } from '@leafwall/core/records/schemas/captures.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/buttons/ActionButton';
import FormPanel from '../../../components/forms/FormPanel';
import { useRecordWriter } from '../../../hooks/data/useRecordWriter';
import LabelField from '../LabelField';

const schema = scanSchema.pick(['label']);

export default function LabelButton({ scan }) {
  const { t } = useTranslation();
  const writer = useRecordWriter();
  const [editing, setEditing] = useState(false);
  const title = scan.label ? t('scans.label.change') : t('scans.label.add');

  return (
    <>
      <ActionButton
        kind="plain"
        icon="pricetag-outline"
        label={title}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <FormPanel
          title={title}
          schema={schema}
          initialValues={{ label: scan.label }}
          submit={{ label: t('scans.label.save'), icon: 'checkmark' }}
          onSubmit={(changes) => writer.update('scans', scan.id, changes)}
          onClose={() => setEditing(false)}
        >
          <LabelField />
        </FormPanel>
      )}
    </>
  );
}
