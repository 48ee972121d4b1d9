import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import MeasureRow from './MeasureRow';

function showOnSmallPhone(fontScale) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 640, scale: 2, fontScale });
  render(<MeasureRow measures={[{ figure: '640', unit: 'L/ha', caption: 'Water' }]} />);
}

test('a figure stands alone in its column at the usual text size', () => {
  showOnSmallPhone(1);

  expect(screen.getByText('640')).toBeOnTheScreen();
});

test('large text puts a figure and its unit on one line', () => {
  showOnSmallPhone(2);

  expect(screen.getByText('640 L/ha')).toBeOnTheScreen();
});
