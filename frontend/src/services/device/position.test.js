import { position } from './position';

// As on an Android phone whose user declines Google's network location.
jest.mock('expo-location', () => {
  const found = { coords: { longitude: 11, latitude: 43, accuracy: 4 } };
  async function getCurrentPositionAsync({ mayShowUserSettingsDialog = true }) {
    if (mayShowUserSettingsDialog) throw new Error('Unsatisfied device settings');
    return found;
  }
  return {
    Accuracy: {},
    getCurrentPositionAsync,
    watchPositionAsync: (options, onFound) => getCurrentPositionAsync(options).then(onFound),
  };
});
jest.useFakeTimers();

const fix = { point: { type: 'Point', coordinates: [11, 43] }, accuracyM: 4 };

test('GPS is followed after the location dialog is declined', async () => {
  expect(await new Promise(position.watch)).toEqual(fix);
});

test('GPS gives one fix after the location dialog is declined', async () => {
  expect(await position.current()).toEqual(fix);
});
