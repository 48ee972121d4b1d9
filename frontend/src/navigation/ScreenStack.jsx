import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import BusyState from '../components/BusyState';
import { palette } from '../constants/colors';
import { typeScale } from '../constants/metrics';
import { useSession } from '../hooks/useSession';
import AlertListener from '../screens/Risk/AlertListener';
import { ROUTES } from './routes';
import ScreenFrame from './ScreenFrame';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: palette.action, background: palette.page },
};

const header = {
  headerStyle: { backgroundColor: palette.forest },
  headerTintColor: palette.lime,
  headerTitleStyle: { ...typeScale.title, color: palette.lime },
  headerBackButtonDisplayMode: 'minimal',
  // A long press on the back arrow would skip the question before leaving a changed form.
  headerBackButtonMenuEnabled: false,
  headerShadowVisible: false,
};

export default function ScreenStack() {
  const { t } = useTranslation();
  const { status } = useSession();
  const navigation = useNavigationContainerRef();

  if (status === 'starting') return <BusyState message={t('common.starting')} />;

  return (
    <NavigationContainer ref={navigation} theme={theme}>
      <Stack.Navigator
        screenOptions={({ route }) => ({
          ...header,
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
    </NavigationContainer>
  );
}
