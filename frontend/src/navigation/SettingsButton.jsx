import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Touchable from '../components/buttons/Touchable';
import InitialsDisc from '../components/content/InitialsDisc';
import { useProfile } from '../hooks/account/useProfile';

export default function SettingsButton({ onPress }) {
  const { t } = useTranslation();
  const { profile } = useProfile();
  return (
    <Touchable label={t('navigation.title.Settings')} onPress={onPress} style={styles.avatar}>
      <InitialsDisc name={profile.displayName} size={36} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
