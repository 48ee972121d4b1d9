import { readFile } from 'node:fs/promises';
import { readSampleFilm } from '../../../dev/stand-ins/sampleFilm';

const shrink = async ({ uri, width, height }) => ({ uri, width, height });

/** The photos service over plain paths. Nothing is resized, so tests use small photos. */
export function createNodePhotos() {
  const picks = [];
  return {
    /** What the user will choose when the gallery next opens. Otherwise they back out. */
    willPick: (path) => picks.push({ uri: path, width: 720, height: 960 }),
    pick: async () => picks.shift() ?? null,
    shrink,
    readFilm: async ({ uri }, read) =>
      readSampleFilm(JSON.parse(await readFile(uri)), read, shrink),
    discard() {},
  };
}
