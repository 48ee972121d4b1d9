import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../../assets/mark.png';
import ActionButton from '../../components/buttons/ActionButton';
import TextLink from '../../components/buttons/TextLink';
import Words from '../../components/content/Words';
import EmailField from '../../components/forms/EmailField';
import Form from '../../components/forms/Form';
import PasswordField from '../../components/forms/PasswordField';
import SubmitButton from '../../components/forms/SubmitButton';
import ScrollPage from '../../components/layout/ScrollPage';
import { palette } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { useSession } from '../../hooks/account/useSession';
import { signInSchema } from './authForms';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { signIn } = useSession();

  return (
    <Form schema={signInSchema} initialValues={{ email: '', password: '' }} onSubmit={signIn}>
      {({ values, submitForm }) => (
        <>
          <View style={[styles.underStatusBar, { height: insets.top }]} />
          <ScrollPage bounces={false}>
            <View style={styles.banner}>
              <Image source={mark} aria-hidden style={styles.mark} />
              <Words variant="figure" role="heading" color={palette.lime}>
                {t('auth.appName')}
              </Words>
              <Words color={palette.lime} centred>
                {t('auth.tagline')}
              </Words>
            </View>
            <EmailField />
            <PasswordField returnKeyType="go" onSubmitEditing={submitForm} />
            <TextLink
              label={t('auth.forgot')}
              onPress={() => navigation.navigate('PasswordReset', { email: values.email })}
              style={styles.forgot}
            />
            <SubmitButton icon="log-in-outline" label={t('auth.signIn')} />
            <ActionButton
              kind="plain"
              label={t('auth.newHere')}
              onPress={() => navigation.navigate('SignUp')}
            />
          </ScrollPage>
        </>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  underStatusBar: { backgroundColor: palette.forest },
  banner: {
    alignItems: 'center',
    gap: space.sm,
    margin: -space.lg,
    marginBottom: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: 2 * space.xl,
    borderBottomLeftRadius: radius.banner,
    borderBottomRightRadius: radius.banner,
    backgroundColor: palette.forest,
  },
  mark: { width: 96, height: 96 },
  forgot: { alignSelf: 'flex-end', marginVertical: -space.sm },
});
