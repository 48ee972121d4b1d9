import { determinant, Matrix, SingularValueDecomposition } from 'ml-matrix';
import { sum } from 'd3-array';
import { distance } from '../maths/vectors.js';

export const pathLength = (centres) =>
  sum(centres.slice(1).map((centre, index) => distance(centre, centres[index])));

/**
 * The RMS distance between two paths of the same cameras, in the reference's units, once the first
 * is shifted, turned and scaled onto it (Umeyama's method).
 */
export function pathError(centres, reference) {
  const [found, known] = [centres, reference].map((points) => new Matrix(points).center('column'));
  const covariance = known.transpose().mmul(found);
  const [first, second, third] = new SingularValueDecomposition(covariance).diagonal;
  const agreement = first + second + Math.sign(determinant(covariance)) * third;
  const squaredError = known.norm() ** 2 - (agreement / found.norm()) ** 2;
  return Math.sqrt(Math.max(0, squaredError) / centres.length);
}
