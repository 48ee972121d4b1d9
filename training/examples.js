import { dapple, refocus, relight } from './camera.js';
import { between } from './chance.js';
import { addLesions, addYellowing, UNFAMILIAR_CLASS } from './lesions.js';
import { paintScene } from './scenes.js';

const BLEMISHED_SHARE = 0.15;
const YELLOWED_SHARE = 0.1;
const DAPPLED_SHARE = 0.2;
const LEAST_RELIGHTING = 0.25;

/** A fresh view of a photo, as the network's `input`, with its class. */
export function makeExample(random, photo, surroundings, sizePx) {
  const view = { levels: new Float32Array(sizePx * sizePx * 3), sizePx };
  paintScene(random, view, photo, surroundings);
  const healthy = photo.label === 'healthy';
  const blemished = healthy && random() < BLEMISHED_SHARE;
  if (blemished) addLesions(random, view);
  if (random() < YELLOWED_SHARE) addYellowing(random, view, healthy);
  if (random() < DAPPLED_SHARE) dapple(random, view);
  refocus(random, view);
  return {
    input: relight(random, view, between(random, LEAST_RELIGHTING, 1)),
    className: blemished ? UNFAMILIAR_CLASS : photo.className,
  };
}
