import { useTranslation } from 'react-i18next';
import FormField from '../../components/forms/FormField';
import OrgTypeField from './OrgTypeField';

export default function AboutYouFields() {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        name="displayName"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <OrgTypeField />
    </>
  );
}
