import { between, factorUpTo } from './chance.js';

const GREY_SHARE = 0.03;
const DIM_SHARE = 0.08;

/** Lays patches of sun and shade over a view, as under a canopy. */
export function dapple(random, { levels, sizePx }) {
  const wave = () => {
    const [turnsRad, phaseRad] = [between(random, 2, 12), between(random, 0, 2 * Math.PI)];
    return new Float32Array(sizePx).map((_, at) => Math.sin(phaseRad + (turnsRad * at) / sizePx));
  };
  const [across, down, ripplesAcross, ripplesDown] = [wave(), wave(), wave(), wave()];
  const [depth, sharpness] = [between(random, 0.1, 0.35), 12 ** random()];
  for (let y = 0; y < sizePx; y++) {
    for (let x = 0; x < sizePx; x++) {
      const sun = sharpness * (across[x] + down[y] + ripplesAcross[x] * ripplesDown[y]);
      const gain = 1 + depth * Math.max(-1, Math.min(0.6, sun));
      for (let channel = 0; channel < 3; channel++) levels[(y * sizePx + x) * 3 + channel] *= gain;
    }
  }
}

/** For each channel, what becomes of each level: a value in the network's range of -1 to 1. */
function toneCurves(random, strength, tintStrength) {
  const [exposure, gamma, contrast] = [1.4, 1.5, 1.4].map((most) =>
    factorUpTo(random, most ** strength),
  );
  const light = random() < DIM_SHARE ? between(random, 0.3, 0.7) : 1;
  // Cameras differ most in blue, which decides whether a leaf looks lime or teal.
  return [1.2, 1.1, 1.5].map((most) => {
    const gain = exposure * factorUpTo(random, 1.1 ** tintStrength);
    const power = gamma * factorUpTo(random, most ** tintStrength);
    return new Float32Array(256).map((_, level) => {
      const tone = Math.max(-1, Math.min(1, contrast * (2 * gain * (level / 255) ** power - 1)));
      return light * (tone + 1) - 1;
    });
  });
}

/** The view as the network takes it, in another light and camera. `strength` runs from 0 to 1. */
export function relight(random, { levels }, strength) {
  const grey = random() < GREY_SHARE;
  const saturation = grey ? 0 : factorUpTo(random, 1.6 ** strength) * 1.15 ** strength;
  const curves = toneCurves(random, strength, grey ? 0 : strength);
  const input = new Float32Array(levels.length);
  for (let index = 0; index < levels.length; index += 3) {
    const light = 0.3 * levels[index] + 0.59 * levels[index + 1] + 0.11 * levels[index + 2];
    for (let channel = 0; channel < 3; channel++) {
      const level = Math.floor(light + saturation * (levels[index + channel] - light) + 0.5);
      input[index + channel] = curves[channel][Math.max(0, Math.min(255, level))];
    }
  }
  return input;
}
