import { useTranslation } from 'react-i18next';
import FormField from './FormField';

export default function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      label={t('forms.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      {...fieldProps}
    />
  );
}
