import { createFormat } from '@leafwall/core/units/createFormat.js';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { sampleFields } from '../../../../../tests/support/sampleRecords.mjs';
import PlotOutline from '../../../components/map/PlotOutline';
import { createTranslator } from '../../../i18n/createTranslator';
import { FormatContext } from '../../../i18n/FormatContext';
import { plotRows } from '../../../utils/plotRows';
import PlotList from './PlotList';

// Each card draws one outline, so outlines drawn are cards drawn.
jest.mock('../../../components/map/PlotOutline', () => jest.fn(() => null));
jest.useFakeTimers();

const translator = createTranslator('en');
const format = createFormat({ language: 'en', units: 'metric' });
const insets = { top: 0, right: 0, bottom: 0, left: 0 };
const onOpen = jest.fn();
const plots = Array.from({ length: 2000 }, (_, index) =>
  sampleFields('plots', { id: `plot${index}`, name: `Block ${index}` }),
);

const listOf = (shown) => (
  <I18nextProvider i18n={translator}>
    <FormatContext value={format}>
      <SafeAreaInsetsContext value={insets}>
        <PlotList rows={plotRows(shown, [], '2026-06-01T08:00:00.000Z')} onOpen={onOpen} />
      </SafeAreaInsetsContext>
    </FormatContext>
  </I18nextProvider>
);

test('of 2,000 plots, only a screenful of cards is drawn at first', () => {
  render(listOf(plots));
  expect(screen.getAllByText(/^Block/)).toHaveLength(10);
});

test('a change to one of 2,000 plots redraws one card', () => {
  render(listOf(plots));
  PlotOutline.mockClear();

  screen.rerender(listOf(plots.with(3, { ...plots[3], variety: 'Merlot' })));

  expect(screen.getByText(/Merlot/)).toBeOnTheScreen();
  expect(PlotOutline).toHaveBeenCalledTimes(1);
});
