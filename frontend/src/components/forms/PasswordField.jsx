import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/metrics';
import IconButton from '../buttons/IconButton';
import FormField from './FormField';

export default function PasswordField(fieldProps) {
  const { t } = useTranslation();
  const [hidden, setHidden] = useState(true);
  return (
    <FormField
      name="password"
      label={t('forms.password')}
      secureTextEntry={hidden}
      autoComplete="current-password"
      autoCapitalize="none"
      {...fieldProps}
    >
      <IconButton
        icon={hidden ? 'eye-outline' : 'eye-off-outline'}
        size={20}
        label={hidden ? t('forms.showPassword') : t('forms.hidePassword')}
        onPress={() => setHidden(!hidden)}
        style={styles.toggle}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -space.md },
});
