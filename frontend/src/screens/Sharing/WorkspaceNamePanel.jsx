import { NAME_LENGTH } from '@leafwall/core/records/limits.js';
import { textUpTo } from '@leafwall/core/records/schemas/fields.js';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import FormField from '../../components/forms/FormField';
import FormPanel from '../../components/forms/FormPanel';

const nameSchema = object({ name: textUpTo(NAME_LENGTH) });

export default function WorkspaceNamePanel({ name = '', ...panelProps }) {
  const { t } = useTranslation();
  return (
    <FormPanel schema={nameSchema} initialValues={{ name }} {...panelProps}>
      <FormField name="name" label={t('sharing.workspaceName')} autoCapitalize="words" />
    </FormPanel>
  );
}
