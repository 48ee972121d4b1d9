import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import ActionButton from '../../components/buttons/ActionButton';
import { useServices } from '../../hooks/useServices';

export default function PrivacyPolicyLink() {
  const { t } = useTranslation();
  const { privacyPolicyUrl } = useServices();
  return (
    <ActionButton
      kind="plain"
      icon="open-outline"
      label={t('auth.privacyPolicy')}
      onPress={() => Linking.openURL(privacyPolicyUrl)}
    />
  );
}
