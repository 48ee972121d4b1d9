import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { createTranslator } from '../../i18n/createTranslator';
import WhenPicker from './WhenPicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

afterEach(() => jest.restoreAllMocks());

function openOn(system, props) {
  jest.replaceProperty(Platform, 'OS', system);
  const onPick = jest.fn();
  render(
    <I18nextProvider i18n={createTranslator('en')}>
      <WhenPicker onPick={onPick} onClose={jest.fn()} {...props} />
    </I18nextProvider>,
  );
  return onPick;
}

test('opening the picker on an iPhone picks nothing', () => {
  const onPick = openOn('ios', { mode: 'time', value: '08:00' });

  expect(onPick).not.toHaveBeenCalled();
});

test('Android picks only the day confirmed in its dialog', () => {
  const onPick = openOn('android', { mode: 'date', value: '2026-06-15' });

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2026, 5, 12));

  expect(onPick.mock.calls).toEqual([['2026-06-12']]);
});
