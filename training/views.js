// The views of the training photos that the classifier learns from.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { rollup } from 'd3-array';
import seedrandom from 'seedrandom';
import { readView } from '../backend/services/diagnosis/readView.js';
import { makeDistantExample, makeExample } from './examples.js';
import { UNSEEN_SOURCES, VARIED_SOURCES } from './sources.js';
import { surroundingsAmong } from './surroundings.js';

const ALTERED_PX = 224;
const ALTERED_VIEWS_PER_CLASS = 200;
const MOST_ALTERED_VIEWS = 12;

/**
 * Returns the function that yields one of the `photos` `whole`, as the app reads it, then altered as
 * in training, and from afar if it is healthy foliage.
 */
export function createViewMaker(photos, photoFolder) {
  // A photo that is left out later must not show in the background of another.
  const surroundingsOf = surroundingsAmong(
    photos.filter(({ source }) => !UNSEEN_SOURCES.includes(source)),
  );
  const classSizes = rollup(
    photos,
    ({ length }) => length,
    ({ className }) => className,
  );

  return async function* viewsOf(photo) {
    const { file, className, source } = photo;
    const whole = await readView(await readFile(path.join(photoFolder, file)));
    yield { file, className, whole: true, ...whole };

    const altered = { file, whole: false, shape: [ALTERED_PX, ALTERED_PX, 3] };
    const random = seedrandom.alea(file);
    const share = Math.ceil(ALTERED_VIEWS_PER_CLASS / classSizes.get(className));
    const wanted = VARIED_SOURCES.includes(source) ? MOST_ALTERED_VIEWS : share;
    for (let made = 0; made < Math.min(wanted, MOST_ALTERED_VIEWS); made++) {
      const example = await makeExample(random, photo, surroundingsOf(photo), ALTERED_PX);
      yield { ...altered, ...example };
    }
    if (photo.label === 'healthy' && photo.setting === 'field') {
      const randomAfar = seedrandom.alea(`afar ${file}`);
      yield {
        ...altered,
        ...makeDistantExample(randomAfar, photo, surroundingsOf(photo), ALTERED_PX),
      };
    }
  };
}
