import { CAPTURE_METHODS, methodsFor, PHOTO_GAP_MS, readSavedFilm } from './captureMethods';
import { frameTimes } from './frameTimes';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUp({
  pictures = Infinity,
  filmSeconds = 1,
  brokenFrames = [],
  readToSeconds = 0,
  ...overrides
} = {}) {
  const kept = [];
  const discarded = [];
  let taken = 0;
  async function frameAt(seconds) {
    if (brokenFrames.includes(seconds)) throw new Error('cannot decode');
    return {};
  }
  const savedFilm = { save: jest.fn(), open: async () => ({ readToSeconds }), remove: jest.fn() };
  const capture = {
    savedFilm,
    viewfinder: {
      takePhoto: async () => (taken < pictures ? { uri: `full-${++taken}`, focal35mm: 26 } : null),
      film: async () => ({ uri: 'film' }),
    },
    photos: {
      shrink: async ({ uri }) => ({ uri: uri.replace('full', 'small') }),
      discard: ({ uri }) => discarded.push(uri),
      readFilm: (film, read) => read({ durationSeconds: filmSeconds, frameAt }),
    },
    keep: async (photo) => kept.push(photo),
    room: 400,
    isWanted: () => true,
    onFilmed() {},
    ...overrides,
  };
  return { capture, kept, discarded, savedFilm };
}

async function runToEnd(method, options) {
  const { capture, ...outcome } = setUp(options);
  await Promise.all([CAPTURE_METHODS[method](capture), jest.runAllTimersAsync()]);
  return outcome;
}

test('a photo is kept shrunk, with the focal length of its original', async () => {
  const { kept } = await runToEnd('manual');
  expect(kept).toEqual([{ uri: 'small-1', focal35mm: 26, filmed: false }]);
});

test("a walk's photos are shrunk to 1,024 px", async () => {
  const { capture } = setUp();
  const shrink = jest.spyOn(capture.photos, 'shrink');
  await CAPTURE_METHODS.manual(capture);
  expect(shrink).toHaveBeenCalledWith(expect.anything(), { longSidePx: 1024, quality: 0.6 });
});

test('the full-size original of a photo is freed', async () => {
  expect((await runToEnd('manual')).discarded).toEqual(['full-1']);
});

test('automatic photos keep their pace until they are stopped', async () => {
  let wanted = true;
  const { capture, kept } = setUp({ isWanted: () => wanted });
  CAPTURE_METHODS.auto(capture);
  await jest.advanceTimersByTimeAsync(2.5 * PHOTO_GAP_MS);
  wanted = false;
  await jest.runAllTimersAsync();
  expect(kept.map(({ uri }) => uri)).toEqual(['small-1', 'small-2', 'small-3']);
});

test('automatic photos stop when the scan is full', async () => {
  expect((await runToEnd('auto', { room: 400 })).kept).toHaveLength(400);
});

test('automatic photos stop when the camera has no picture', async () => {
  expect((await runToEnd('auto', { pictures: 2 })).kept).toHaveLength(2);
});

test('automatic photos stop at the first one that cannot be saved', async () => {
  const keep = jest.fn().mockRejectedValue(new Error('disk full'));
  await expect(runToEnd('auto', { keep })).rejects.toThrow('disk full');
  expect(keep).toHaveBeenCalledTimes(1);
});

test('a film gives four frames a second, none on its very end', async () => {
  const { kept } = await runToEnd('film', { filmSeconds: 1 });
  expect(kept.map(({ seconds }) => seconds)).toEqual([0.125, 0.375, 0.625, 0.875]);
});

test('a film gives no more frames than the scan has room for', async () => {
  expect((await runToEnd('film', { filmSeconds: 101, room: 400 })).kept).toHaveLength(400);
});

test("the camera's own copy of a film is freed", async () => {
  expect((await runToEnd('film')).discarded).toEqual(['film']);
});

test('the saved film is removed once its frames are taken', async () => {
  expect((await runToEnd('film')).savedFilm.remove).toHaveBeenCalled();
});

test('a frame that cannot be decoded is left out', async () => {
  const { kept } = await runToEnd('film', { brokenFrames: [0.375] });
  expect(kept.map(({ seconds }) => seconds)).toEqual([0.125, 0.625, 0.875]);
});

test('a film with no readable frame is refused and stays saved', async () => {
  const { capture, savedFilm } = setUp({ filmSeconds: 0.25, brokenFrames: [0.125] });
  await expect(readSavedFilm(capture)).rejects.toMatchObject({ reason: 'scans.filmUnreadable' });
  expect(savedFilm.remove).not.toHaveBeenCalled();
});

test('a film stays saved when the phone stops decoding it halfway', async () => {
  const brokenFrames = frameTimes(4).filter((seconds) => seconds > 2);
  const { capture, savedFilm } = setUp({ filmSeconds: 4, brokenFrames });
  await expect(readSavedFilm(capture)).rejects.toMatchObject({ reason: 'scans.filmUnreadable' });
  expect(savedFilm.remove).not.toHaveBeenCalled();
});

test('a half-read film goes on after its last kept frame', async () => {
  const { capture, kept } = setUp({ readToSeconds: 0.375 });
  await readSavedFilm(capture);
  expect(kept.map(({ seconds }) => seconds)).toEqual([0.625, 0.875]);
});

test('a walk begun with photos cannot go on as a film', () => {
  expect(methodsFor({ filmed: false, photoCount: 1 })).toEqual(['auto', 'manual']);
});

test('a walk begun as a film cannot go on with photos', () => {
  expect(methodsFor({ filmed: true, photoCount: 1 })).toEqual(['film']);
});

test('photos can take the place of a film that gave no frame', () => {
  expect(methodsFor({ filmed: true, photoCount: 0 })).toEqual(['auto', 'manual', 'film']);
});
