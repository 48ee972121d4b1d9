import { CLOSE_UP_JPEG } from '@leafwall/core/records/limits.js';
import { File } from 'expo-file-system';
import { pickFromLibrary } from './pickFromLibrary';
import { saveSmallJpeg } from './saveSmallJpeg';
import { readFilm } from './videoFrames';

export const photos = {
  pick: pickFromLibrary,
  shrink: (photo, jpeg = CLOSE_UP_JPEG) => saveSmallJpeg(photo.uri, jpeg),
  readFilm,
  /** Frees a photo or film in the cache at once: a long walk would leave a gigabyte there. */
  discard({ uri }) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
