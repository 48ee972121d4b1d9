// The ways to lay a photo out in a view.
import { between, oneOf } from './chance.js';
import { chooseWindow, paint, placeAt, shift } from './paint.js';

/** Without these, a bare background is only ever seen behind a subject, and passes for a plant. */
const EMPTY_SHARE = 0.1;
const AMONG_HEALTHY_SHARE = 0.12;
const OUTLINED_COLLAGE_SHARE = 0.5;
const OVAL_COLLAGE_SHARE = 0.15;
const PLAIN_BACKGROUND_SHARE = 0.25;
const CLOSE_UP_SHARE = 0.12;
const DISTANT_SHARE = 0.08;

/** How much of a photo a view takes in. Above 1 it shows the photo among its reflections. */
function chooseArea(random) {
  const roll = random();
  if (roll < CLOSE_UP_SHARE) return between(random, 0.12, 0.35);
  return roll < 1 - DISTANT_SHARE ? between(random, 0.35, 1.05) : between(random, 1.05, 2.2);
}

/** Paper, a table or a dark cloth. */
function paintPlain(random, { levels }) {
  const shade = oneOf(random, [255, 255, 10, between(random, 30, 240)]);
  const tint = oneOf(random, [0, 15, 80]);
  const colour = [0, 1, 2].map(() => shade + between(random, -tint, tint));
  for (let index = 0; index < levels.length; index++) levels[index] = colour[index % 3];
}

function paintBackground(random, view, backgrounds) {
  if (random() < PLAIN_BACKGROUND_SHARE) {
    paintPlain(random, view);
  } else {
    const background = oneOf(random, backgrounds);
    paint(view, background, chooseWindow(random, background, between(random, 0.1, 0.7) ** 2));
  }
}

function scatter(random, view, photos, count) {
  for (let index = 0; index < count; index++) {
    const photo = oneOf(random, photos);
    const window = shift(random, chooseWindow(random, photo, between(random, 1.5, 5)));
    paint(view, photo, window, { cutOut: true });
  }
}

/** The photo's subject on another background, in front of smaller ones of its class. */
function paintCollage(random, view, photo, { backgrounds, kin }) {
  paintBackground(random, view, backgrounds);
  const count = oneOf(random, photo.outlined ? [0, 0, 1, 2, 4, 8] : [0, 1, 2]);
  scatter(random, view, kin, count);
  const area = between(random, 0.55, 1.2 + count / 3);
  paint(view, photo, chooseWindow(random, photo, area), { cutOut: true });
}

/** The photo's subject among healthy ones of its species, which teaches that one sick leaf decides. */
function paintAmongHealthy(random, view, photo, { backgrounds, healthyKin }) {
  const neighbour = oneOf(random, healthyKin);
  if (neighbour.outlined) paintBackground(random, view, backgrounds);
  else paint(view, neighbour, chooseWindow(random, neighbour, between(random, 0.6, 3)));
  scatter(random, view, healthyKin, oneOf(random, neighbour.outlined ? [2, 4, 6] : [0, 1, 3]));
  paint(view, photo, chooseWindow(random, photo, between(random, 1.2, 3.5)), { cutOut: true });
}

export function paintScene(random, view, photo, surroundings) {
  if (photo.species === 'none' && random() < EMPTY_SHARE) {
    paintBackground(random, view, surroundings.backgrounds);
  } else if (surroundings.healthyKin && random() < AMONG_HEALTHY_SHARE) {
    paintAmongHealthy(random, view, photo, surroundings);
  } else if (random() < (photo.outlined ? OUTLINED_COLLAGE_SHARE : OVAL_COLLAGE_SHARE)) {
    paintCollage(random, view, photo, surroundings);
  } else {
    paint(view, photo, chooseWindow(random, photo, chooseArea(random)));
  }
}

/** Small copies of the photo's subject over half of a background, as a row of plants looks from a few metres. */
export function paintFromAfar(random, view, photo, { scenery }) {
  const ground = oneOf(random, scenery);
  paint(view, ground, chooseWindow(random, ground, between(random, 0.5, 2)));
  const angleRad = between(random, 0, 2 * Math.PI);
  const area = between(random, 12, 70);
  for (let copy = 0; copy < 0.8 * area; copy++) {
    const [along, aside] = [between(random, -0.5, 0.5), between(random, 0, 0.5)];
    const right = along * Math.cos(angleRad) - aside * Math.sin(angleRad);
    const below = along * Math.sin(angleRad) + aside * Math.cos(angleRad);
    paint(view, photo, placeAt(chooseWindow(random, photo, area), photo, right, below), {
      cutOut: true,
    });
  }
}
