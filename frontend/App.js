import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { palette } from './src/constants/colors';
import WordingProvider from './src/i18n/WordingProvider';
import ScreenStack from './src/navigation/ScreenStack';
import { ServicesContext } from './src/services/ServicesContext';
import StoresProvider from './src/sync/session/StoresProvider';

/** Chooses no implementation: an entry point hands in the services. `children` draw on top. */
export default function App({ services, stores, children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoresProvider stores={stores}>
            <WordingProvider>
              <StatusBar style="light" />
              <ScreenStack>{children}</ScreenStack>
            </WordingProvider>
          </StoresProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // In dark mode, Android's own window is dark.
  root: { flex: 1, backgroundColor: palette.page },
});
