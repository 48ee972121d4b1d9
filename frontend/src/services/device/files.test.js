import { File } from 'expo-file-system';
import { files } from './files';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.useFakeTimers();

/** Starts an upload that never ends, and returns the options that the library was given. */
function startUpload() {
  const upload = jest.fn(() => new Promise(() => {}));
  File.mockReturnValue({ upload });
  files.upload('file:///photo.jpg', 'https://storage.invalid', { contentType: 'image/jpeg' });
  return upload.mock.calls[0][1];
}

test('an upload uses the session that iOS never holds back', () => {
  expect(startUpload().sessionType).toBe('foreground');
});

test('an upload that stands still for a minute is aborted', () => {
  const { signal } = startUpload();
  jest.advanceTimersByTime(60_000);
  expect(signal.aborted).toBe(true);
});

test('a slow upload goes on for as long as it moves', () => {
  const { signal, onProgress } = startUpload();
  jest.advanceTimersByTime(59_000);
  onProgress({ bytesSent: 1, totalBytes: 2 });
  jest.advanceTimersByTime(59_000);
  expect(signal.aborted).toBe(false);
});
