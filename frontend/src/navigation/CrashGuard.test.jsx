import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createTranslator } from '../i18n/createTranslator';
import CrashGuard from './CrashGuard';

function BrokenScreen() {
  throw new Error('A fault in a screen');
}

test('a crash in one screen shows a way back', async () => {
  // React reports the crash on the console.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const navigation = { canGoBack: () => true, goBack: jest.fn() };
  render(
    <I18nextProvider i18n={createTranslator('en')}>
      <CrashGuard navigation={navigation}>
        <BrokenScreen />
      </CrashGuard>
    </I18nextProvider>,
  );
  fireEvent.press(await screen.findByLabelText('Go back'));
  expect(navigation.goBack).toHaveBeenCalled();
});
