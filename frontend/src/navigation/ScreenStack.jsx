import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import BusyState from '../components/status/BusyState';
import { palette } from '../constants/colors';
import { typeScale } from '../constants/metrics';
import { useSession } from '../hooks/account/useSession';
import AlertListener from './AlertListener';
import { ROUTES } from './routes';
import ScreenFrame from './ScreenFrame';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  // This styles the header alone: iOS 26 would put pale glass under its lime back arrow.
  dark: true,
  colors: { ...DefaultTheme.colors, primary: palette.action, background: palette.page },
};

const screenOptions = {
  headerStyle: { backgroundColor: palette.forest },
  headerTintColor: palette.lime,
  headerTitleStyle: { ...typeScale.title, color: palette.lime },
  headerBackButtonDisplayMode: 'minimal',
  // A long press on the back arrow would skip the question before leaving a changed form.
  headerBackButtonMenuEnabled: false,
  headerShadowVisible: false,
  headerRightBackgroundVisible: false,
  // From iOS 26 a swipe anywhere goes back, which would take the drag that moves a map or a cloud.
  fullScreenGestureEnabled: false,
};

export default function ScreenStack({ children }) {
  const { t } = useTranslation();
  const { status } = useSession();
  const navigation = useNavigationContainerRef();

  if (status === 'starting') return <BusyState message={t('common.starting')} />;

  return (
    <NavigationContainer ref={navigation} theme={theme}>
      <Stack.Navigator
        screenOptions={({ route }) => ({
          ...screenOptions,
          title: t(`navigation.title.${route.name}`),
          headerShown: route.name !== 'SignIn',
        })}
        screenLayout={(layout) => <ScreenFrame {...layout} signedIn={status === 'signedIn'} />}
      >
        {Object.entries(ROUTES[status]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {status === 'signedIn' && <AlertListener navigation={navigation} />}
      {children}
    </NavigationContainer>
  );
}
