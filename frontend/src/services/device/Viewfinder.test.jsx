import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import Viewfinder from './Viewfinder';

const nativeView = () => screen.UNSAFE_getByType(CameraView);

test('a photo comes with the focal length from its EXIF', async () => {
  const picture = { uri: 'file:///photo.jpg', width: 1536, height: 2048 };
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementation(async ({ exif }) => ({
    ...picture,
    exif: exif && { FocalLenIn35mmFilm: 26 },
  }));
  const viewfinder = createRef();
  render(<Viewfinder ref={viewfinder} mode="series" />);

  expect(await viewfinder.current.takePhoto()).toEqual({ ...picture, focal35mm: 26 });
});

test('a film is silent, since the app has no microphone permission', () => {
  render(<Viewfinder mode="film" />);

  expect(nativeView().props).toMatchObject({ mode: 'video', mute: true });
});

test('a camera that cannot start is reported with a reason', () => {
  const onFailure = jest.fn();
  render(<Viewfinder onFailure={onFailure} />);

  fireEvent(nativeView(), 'mountError', { message: 'in use' });

  expect(onFailure.mock.lastCall[0].reason).toBe('scans.cameraUnavailable');
});
