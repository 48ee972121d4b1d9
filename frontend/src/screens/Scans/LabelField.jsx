import { useTranslation } from 'react-i18next';
import FormField from '../../components/forms/FormField';

export default function LabelField() {
  const { t } = useTranslation();
  return <FormField name="label" label={t('scans.label.field')} hint={t('scans.label.hint')} />;
}
