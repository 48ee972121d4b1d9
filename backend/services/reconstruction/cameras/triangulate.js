import { greatest } from 'd3-array';
import {
  add,
  angleBetween,
  distance,
  dot,
  IDENTITY,
  invert,
  perpendicularPart,
  subtract,
  transform,
  zeroMatrix,
} from '../maths/vectors.js';
import { rayThrough } from './lens.js';

/** The point nearest to the rays through its sightings, each a { photo, x, y } (the midpoint method). */
export function triangulate({ lens, cameras }, sightings) {
  const matrix = zeroMatrix();
  const rightSide = [0, 0, 0];
  for (const sighting of sightings) {
    const camera = cameras[sighting.photo];
    const ray = rayThrough(lens, camera, sighting);
    for (let axis = 0; axis < 3; axis++) {
      const acrossRay = perpendicularPart(IDENTITY[axis], ray);
      matrix[axis] = add(matrix[axis], acrossRay);
      rightSide[axis] += dot(acrossRay, camera.centre);
    }
  }
  return transform(invert(matrix), rightSide);
}

/** The angle at a point between the first camera that saw it and the one furthest from that. */
export function parallaxAngle({ cameras }, position, sightings) {
  const centres = sightings.map(({ photo }) => cameras[photo].centre);
  const furthest = greatest(centres, (centre) => distance(centre, centres[0]));
  return angleBetween(subtract(centres[0], position), subtract(furthest, position));
}
