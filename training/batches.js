import seedrandom from 'seedrandom';
import { drawByWeight } from './chance.js';
import { makeExample } from './examples.js';
import { STEP_COUNT, viewSizePxAt } from './schedule.js';
import { surroundingsAmong } from './surroundings.js';

const BATCH_SIZE = 64;

/** Photos are drawn more often the more they resemble a grower's own. */
function weightOf({ source, setting, species }) {
  if (source === 'plantdoc') return 10;
  if (species === 'none') return 0.6;
  return setting === 'field' ? 1.4 : 1;
}

/** Returns the function that makes a step's views of the `photos`, which are the same in every run. */
export function createBatchMaker(photos) {
  const draws = drawByWeight(seedrandom.alea('photos'), photos, weightOf);
  const drawn = Array.from({ length: STEP_COUNT * BATCH_SIZE }, () => draws.next().value);
  const surroundingsOf = surroundingsAmong(photos);

  return async function makeBatch(step) {
    const random = seedrandom.alea(`views ${step}`);
    const sizePx = viewSizePxAt(step);
    const views = new Float32Array(BATCH_SIZE * sizePx * sizePx * 3);
    const classNames = [];
    for (const photo of drawn.slice((step - 1) * BATCH_SIZE, step * BATCH_SIZE)) {
      const { input, className } = await makeExample(random, photo, surroundingsOf(photo), sizePx);
      views.set(input, classNames.length * input.length);
      classNames.push(className);
    }
    return { step, views, sizePx, classNames };
  };
}
