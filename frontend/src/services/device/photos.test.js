import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { photos } from './photos';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function decodesTo(size) {
  const context = {
    resize: jest.fn(),
    release() {},
    renderAsync: async () => ({ ...size, release() {}, saveAsync: async () => size }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

/** A player that goes through `steps` of status and duration once it is given a film. */
function playerGoesThrough(...steps) {
  const listeners = {};
  const player = {
    release: jest.fn(),
    addListener: (event, listener) => Object.assign(listeners, { [event]: listener }),
    async replaceAsync() {
      for (const { status, duration = 0 } of steps) {
        await new Promise(setImmediate);
        player.duration = duration;
        listeners.statusChange({ status });
      }
    },
  };
  createVideoPlayer.mockReturnValue(player);
  return player;
}

test('a photo is shrunk along the side that is longer once it is upright', async () => {
  const context = decodesTo({ width: 3000, height: 4000 });
  await photos.shrink({ uri: 'photo.jpg', width: 4000, height: 3000 });
  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
});

test('a small photo is not enlarged', async () => {
  const context = decodesTo({ width: 800, height: 600 });
  await photos.shrink({ uri: 'photo.jpg' });
  expect(context.resize).not.toHaveBeenCalled();
});

test('a film is read only once its duration is known', async () => {
  playerGoesThrough({ status: 'readyToPlay' }, { status: 'readyToPlay', duration: 12 });
  const read = jest.fn();
  await photos.readFilm({ uri: 'film.mov' }, read);
  expect(read).toHaveBeenCalledWith(expect.objectContaining({ durationSeconds: 12 }));
});

test('a film that will not load is refused with a reason', async () => {
  playerGoesThrough({ status: 'error' });
  const reading = photos.readFilm({ uri: 'film.mov' }, jest.fn());
  await expect(reading).rejects.toMatchObject({ reason: 'scans.filmUnreadable' });
});
