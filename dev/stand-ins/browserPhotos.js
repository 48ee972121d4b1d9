import { pickFromLibrary } from '@leafwall/frontend/src/services/device/pickFromLibrary';
import { saveSmallJpeg } from '@leafwall/frontend/src/services/device/saveSmallJpeg';
import { readSampleFilm } from './readSampleFilm';

// Encoding is slow in a browser, and the samples are small JPEGs already.
const shrink = async (photo) => (photo.isSample ? photo : saveSmallJpeg(photo.uri));

/** Picking and resizing are the phone's own code. A browser cannot film, and has no cache to free. */
export const createBrowserPhotos = () => ({
  pick: pickFromLibrary,
  shrink,
  readFilm: (film, read) => readSampleFilm(film, read, shrink),
  discard() {},
});
