import { dapple, relight } from './camera.js';
import { between } from './chance.js';
import { addLesions, addYellowing, UNFAMILIAR_CLASS } from './lesions.js';
import { chooseFlatWindow, paint } from './paint.js';
import { paintFromAfar, paintScene } from './scenes.js';
import { addGrain, refocus, resave } from './texture.js';

const UNSPOILT_SHARE = 0.2;
const BLEMISHED_SHARE = 0.15;
const YELLOWED_SHARE = 0.1;
const DAPPLED_SHARE = 0.2;
const RESAVED_SHARE = 0.25;
const GRAINY_SHARE = 0.2;
const LEAST_RELIGHTING = 0.25;

/** Most of the photo in its own colours, which keeps the faint signs that part similar diseases. */
function unspoiltExample(random, view, photo) {
  paint(view, photo, chooseFlatWindow(random, photo, between(random, 0.55, 1)));
  return { input: view.levels.map((level) => level / 127.5 - 1), className: photo.className };
}

async function alteredExample(random, view, photo, surroundings) {
  paintScene(random, view, photo, surroundings);
  const healthy = photo.label === 'healthy';
  const blemished = healthy && random() < BLEMISHED_SHARE;
  if (blemished) addLesions(random, view);
  if (random() < YELLOWED_SHARE) addYellowing(random, view, healthy);
  if (random() < DAPPLED_SHARE) dapple(random, view);
  if (random() < RESAVED_SHARE) await resave(random, view);
  refocus(random, view);
  if (random() < GRAINY_SHARE) addGrain(random, view);
  return {
    input: relight(random, view, between(random, LEAST_RELIGHTING, 1)),
    className: blemished ? UNFAMILIAR_CLASS : photo.className,
  };
}

/** A fresh view of a photo, as the network's `input`, with its class. */
export async function makeExample(random, photo, surroundings, sizePx) {
  const view = { levels: new Float32Array(sizePx * sizePx * 3), sizePx };
  return random() < UNSPOILT_SHARE
    ? unspoiltExample(random, view, photo)
    : alteredExample(random, view, photo, surroundings);
}

/** A view from too far to name anything, which is a plant all the same. */
export function makeDistantExample(random, photo, surroundings, sizePx) {
  const view = { levels: new Float32Array(sizePx * sizePx * 3), sizePx };
  paintFromAfar(random, view, photo, surroundings);
  dapple(random, view);
  refocus(random, view);
  return { input: relight(random, view, 1), className: UNFAMILIAR_CLASS };
}
