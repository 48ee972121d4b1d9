import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Modal, View } from 'react-native';
import ScreenModal from './ScreenModal';

const Stack = createNativeStackNavigator();

const isShown = () => screen.UNSAFE_getByType(Modal).props.visible;

function coverWithAnotherScreen() {
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="WithModal">{() => <ScreenModal />}</Stack.Screen>
        <Stack.Screen name="Other">{() => <View />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigation.navigate('Other'));
  return navigation;
}

test('a modal steps aside when another screen opens over its own', () => {
  coverWithAnotherScreen();

  expect(isShown()).toBe(false);
});

test('a modal comes back with its screen', () => {
  const navigation = coverWithAnotherScreen();

  act(() => navigation.goBack());

  expect(isShown()).toBe(true);
});
