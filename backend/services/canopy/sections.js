import { bestBy, indices, sum } from '../reconstruction/maths/statistics.js';
import { distance } from '../reconstruction/maths/vectors.js';

/** Over about this length a row is straight and its ground is a plane, even on a contour. */
const SECTION_M = 7;

function partOfScene(scene, first, last) {
  const points = scene.points
    .filter(({ sightings }) => sightings[0].photo <= last && sightings.at(-1).photo >= first)
    .map(({ position, sightings }) => ({
      position,
      sightings: sightings
        .filter(({ photo }) => photo >= first && photo <= last)
        .map(({ photo, x, y }) => ({ photo: photo - first, x, y })),
    }));
  const within = (items) => items.slice(first, last + 1);
  return { ...scene, photos: within(scene.photos), cameras: within(scene.cameras), points };
}

/** The indices, in rising order, of the two cameras at the far ends of a walk. */
export function endsOfWalk(cameras) {
  const furthestFrom = (from) =>
    bestBy(indices(cameras.length), (photo) =>
      distance(cameras[photo].centre, cameras[from].centre),
    );
  const end = furthestFrom(0);
  return [end, furthestFrom(end)].sort((a, b) => a - b);
}

/** Cuts a scene in metres into sections of equal length. If the walk doubles back, one pass is kept. */
export function splitIntoSections(scene) {
  const [first, last] = endsOfWalk(scene.cameras);
  const pass = scene.cameras.slice(first, last + 1);
  const progress = pass.map(({ centre }) => distance(centre, pass[0].centre));
  const walkedM = progress.at(-1);
  const count = Math.max(1, Math.round(walkedM / SECTION_M));
  const photoAt = (cut) =>
    first + progress.findIndex((metres) => metres >= walkedM * (cut / count));
  return indices(count).map((section) =>
    partOfScene(scene, photoAt(section), photoAt(section + 1)),
  );
}

/** The measures of a whole walk. Those of the foliage's outline are averaged over its leafy length. */
export function combineSections(sections) {
  const whole = ({ stretchM }) => stretchM;
  const leafy = ({ stretchM, gapShare }) => stretchM * (1 - gapShare);
  const average = (measure, lengthOf) =>
    sum(sections.map((section) => section[measure] * lengthOf(section))) /
    sum(sections.map(lengthOf));
  return {
    heightM: average('heightM', leafy),
    thicknessM: average('thicknessM', leafy),
    foliageBaseM: average('foliageBaseM', leafy),
    leafAreaM2PerM: average('leafAreaM2PerM', whole),
    gapShare: average('gapShare', whole),
    stretchM: sum(sections.map(whole)),
  };
}
