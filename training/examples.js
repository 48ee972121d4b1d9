import { refocus, relight } from './camera.js';
import { between, oneOf } from './chance.js';
import { addLesions, UNFAMILIAR_CLASS } from './lesions.js';
import { chooseWindow, paint, shift } from './paint.js';

const OUTLINED_COLLAGE_SHARE = 0.55;
const OVAL_COLLAGE_SHARE = 0.2;
const PLAIN_BACKGROUND_SHARE = 0.25;
const CLOSE_UP_SHARE = 0.12;
const BLEMISHED_SHARE = 0.15;
const LEAST_RELIGHTING = 0.25;

/** Paper, a table or a dark cloth. */
function paintPlain(random, { levels }) {
  const shade = oneOf(random, [255, 255, 10, between(random, 30, 240)]);
  const tint = oneOf(random, [0, 15, 80]);
  const colour = [0, 1, 2].map(() => shade + between(random, -tint, tint));
  for (let index = 0; index < levels.length; index++) levels[index] = colour[index % 3];
}

/** The photo's subject on another background, in front of smaller ones of its class. */
function paintCollage(random, view, photo, { backgrounds, kin }) {
  if (random() < PLAIN_BACKGROUND_SHARE) {
    paintPlain(random, view);
  } else {
    const background = oneOf(random, backgrounds);
    paint(view, background, chooseWindow(random, background, between(random, 0.1, 0.7) ** 2));
  }
  const count = oneOf(random, photo.outlined ? [0, 0, 1, 2, 4, 8] : [0, 1, 2]);
  for (let index = 0; index < count; index++) {
    const other = oneOf(random, kin);
    const window = shift(random, chooseWindow(random, other, between(random, 1.5, 5)));
    paint(view, other, window, { cutOut: true });
  }
  const area = between(random, 0.55, 1.2 + count / 3);
  paint(view, photo, chooseWindow(random, photo, area), { cutOut: true });
}

/** A fresh view of a photo, as the network's `input`, with its class. */
export function makeExample(random, photo, surroundings, sizePx) {
  const view = { levels: new Float32Array(sizePx * sizePx * 3), sizePx };
  if (random() < (photo.outlined ? OUTLINED_COLLAGE_SHARE : OVAL_COLLAGE_SHARE)) {
    paintCollage(random, view, photo, surroundings);
  } else {
    const [least, most] = random() < CLOSE_UP_SHARE ? [0.12, 0.35] : [0.35, 1.05];
    paint(view, photo, chooseWindow(random, photo, between(random, least, most)));
  }
  const blemished = photo.label === 'healthy' && random() < BLEMISHED_SHARE;
  if (blemished) addLesions(random, view);
  refocus(random, view);
  return {
    input: relight(random, view, between(random, LEAST_RELIGHTING, 1)),
    className: blemished ? UNFAMILIAR_CLASS : photo.className,
  };
}
