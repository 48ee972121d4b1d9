import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../components/buttons/IconButton';
import { palette } from '../constants/colors';
import { useRole } from '../hooks/account/useRole';
import { usePlot } from '../hooks/plots/usePlot';
import MapsScreen from '../screens/Maps/MapsScreen';
import OperationsScreen from '../screens/Operations/OperationsScreen';
import OverviewScreen from '../screens/Plots/OverviewScreen';
import RiskScreen from '../screens/Risk/RiskScreen';
import ScansScreen from '../screens/Scans/ScansScreen';
import WeatherScreen from '../screens/Weather/WeatherScreen';
import CrashGuard from './CrashGuard';
import PillTabBar from './PillTabBar';

const Tabs = createBottomTabNavigator();

export default function PlotTabs({ navigation }) {
  const { t } = useTranslation();
  const { id: plotId, name } = usePlot();
  const { canEdit } = useRole();

  useLayoutEffect(() => {
    const buttonTo = (route, icon, label) => (
      <IconButton
        icon={icon}
        label={label}
        color={palette.lime}
        onPress={() => navigation.navigate(route, { plotId })}
      />
    );
    navigation.setOptions({
      title: name,
      headerRight: () => (
        <View style={styles.actions}>
          {buttonTo('Export', 'share-outline', t('navigation.title.Export'))}
          {canEdit && buttonTo('PlotEditor', 'create-outline', t('navigation.editPlot'))}
        </View>
      ),
    });
  }, [navigation, plotId, name, canEdit, t]);

  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={(bar) => <PillTabBar {...bar} />}
      screenLayout={(layout) => <CrashGuard {...layout} />}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      <Tabs.Screen name="Overview" component={OverviewScreen} />
      <Tabs.Screen name="Weather" component={WeatherScreen} />
      <Tabs.Screen name="Risk" component={RiskScreen} />
      <Tabs.Screen name="Scans" component={ScansScreen} />
      <Tabs.Screen name="Operations" component={OperationsScreen} />
      <Tabs.Screen name="Maps" component={MapsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
