import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import FarmScreen from '../screens/Farm/FarmScreen';
import WorkScreen from '../screens/Operations/WorkScreen';
import PlotsScreen from '../screens/Plots/PlotsScreen';
import TodayScreen from '../screens/Today/TodayScreen';
import CrashGuard from './CrashGuard';
import HomeTabBar from './HomeTabBar';
import SettingsButton from './SettingsButton';

const Tabs = createBottomTabNavigator();

/** The tab bar already clears the phone's home bar, so the screen above it need not. */
function TabFrame({ navigation, children }) {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <CrashGuard navigation={navigation}>{children}</CrashGuard>
    </SafeAreaInsetsContext>
  );
}

export default function HomeTabs({ navigation }) {
  const { t } = useTranslation();
  const [openTab, setOpenTab] = useState('Plots');

  useLayoutEffect(() => {
    navigation.setOptions({
      title: openTab === 'Plots' ? t('navigation.title.Home') : t(`navigation.tab.${openTab}`),
      headerRight: () => <SettingsButton onPress={() => navigation.navigate('Settings')} />,
    });
  }, [navigation, openTab, t]);

  return (
    <Tabs.Navigator
      tabBar={(bar) => <HomeTabBar {...bar} />}
      screenLayout={(layout) => <TabFrame {...layout} />}
      screenListeners={({ route }) => ({ focus: () => setOpenTab(route.name) })}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Plots" component={PlotsScreen} options={{ icon: 'map' }} />
      <Tabs.Screen name="Today" component={TodayScreen} options={{ icon: 'sunny' }} />
      <Tabs.Screen name="Work" component={WorkScreen} options={{ icon: 'clipboard' }} />
      <Tabs.Screen name="Farm" component={FarmScreen} options={{ icon: 'business' }} />
    </Tabs.Navigator>
  );
}
