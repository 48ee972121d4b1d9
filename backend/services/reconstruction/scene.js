// A scene is what is known of a walk in 3D. Every step that takes one and gives one keeps this shape:
//
//   photos    the placed photos, in the order taken (see photos/studyPhoto.js)
//   cameras   a { rotation, centre, shift } for each photo (see cameras/lens.js)
//   lens      { focalPx, k1 }, shared by all the photos
//   points    the sparse cloud, each { position, sightings }. A sighting is { photo, x, y }, with an
//             index into `photos`; sightings are in the order of their photos
import { median } from 'd3-array';
import { reprojectionError } from './cameras/lens.js';
import { multiply, scale, subtract, transform, transpose } from './maths/vectors.js';

function moveScene(scene, movePoint, turnCamera) {
  return {
    ...scene,
    cameras: scene.cameras.map(({ rotation, centre, shift }) => ({
      rotation: turnCamera(rotation),
      centre: movePoint(centre),
      shift,
    })),
    points: scene.points.map(({ position, sightings }) => ({
      position: movePoint(position),
      sightings,
    })),
  };
}

export const scaleScene = (scene, factor) =>
  moveScene(
    scene,
    (point) => scale(point, factor),
    (rotation) => rotation,
  );

/** A point as seen from a frame's `origin`, along its three unit `axes`. */
export const inFrame = ({ axes, origin }, point) => transform(axes, subtract(point, origin));

export const sceneInFrame = (frame, scene) =>
  moveScene(
    scene,
    (point) => inFrame(frame, point),
    (rotation) => multiply(rotation, transpose(frame.axes)),
  );

/** The scene of the photos with these indices, in the order given, and the points that they see. */
export function selectPhotos({ photos, cameras, lens, points }, chosen) {
  const newIndexOf = new Map(chosen.map((photo, index) => [photo, index]));
  const renumber = (sightings) =>
    sightings
      .filter(({ photo }) => newIndexOf.has(photo))
      .map(({ photo, x, y }) => ({ photo: newIndexOf.get(photo), x, y }))
      .sort((a, b) => a.photo - b.photo);
  return {
    photos: chosen.map((photo) => photos[photo]),
    cameras: chosen.map((photo) => cameras[photo]),
    lens,
    points: points
      .map(({ position, sightings }) => ({ position, sightings: renumber(sightings) }))
      .filter(({ sightings }) => sightings.length > 0),
  };
}

/** How well the photos fit: the median distance between where points fall and where they were seen. */
export const reprojectionPxOf = ({ lens, cameras, points }) =>
  median(
    points.flatMap(({ position, sightings }) =>
      sightings.map((seen) => reprojectionError(lens, cameras[seen.photo], position, seen)),
    ),
  );
