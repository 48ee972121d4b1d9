import { fireEvent, screen } from '@testing-library/react-native';

const touchAt = (x, y) => ({
  nativeEvent: { pageX: x, pageY: y, locationX: x, locationY: y, touches: [] },
});

/** Taps the topmost map, which under Jest is 360 pixels square. */
export function tapMap(x, y) {
  const map = screen.getAllByRole('img', { name: /^Map/ }).at(-1);
  fireEvent(map, 'responderGrant', touchAt(x, y));
  fireEvent(map, 'responderRelease', touchAt(x, y));
}

export function dragBy(element, dx, dy) {
  fireEvent(element, 'responderGrant', touchAt(0, 0));
  fireEvent(element, 'responderMove', touchAt(dx, dy));
  fireEvent(element, 'responderRelease', touchAt(dx, dy));
}
