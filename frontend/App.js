import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import WordingProvider from './src/i18n/WordingProvider';
import ScreenStack from './src/navigation/ScreenStack';
import { ServicesContext } from './src/services/ServicesContext';
import StoresProvider from './src/stores/StoresProvider';

/** Chooses no implementation: an entry point hands in the services. `children` draw on top. */
export default function App({ services, stores, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoresProvider stores={stores}>
            <WordingProvider>
              <StatusBar style="light" />
              <ScreenStack />
              {children}
            </WordingProvider>
          </StoresProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
