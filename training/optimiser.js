import tf from '@tensorflow/tfjs-node';
import { learningRateAt } from './schedule.js';

const MOMENTUM = 0.9;
const MOMENTUM_OF_SQUARES = 0.99;
const WEIGHT_DECAY = 0.2;
// Muon (Jordan et al. 2024): this polynomial, applied a few times, brings a matrix's singular values near 1.
const [LINEAR, CUBIC, QUINTIC] = [3.4445, -4.775, 2.0315];
const ORTHOGONALISING_STEPS = 4;
// Gives a Muon step the size of an Adam step at the same learning rate (Liu et al. 2025).
const ADAM_STEP_SIZE = 0.2;
const ADAM_SHARE_OF_RATE = 0.4;

/** The steps are taken on the small Gram matrix, and applied to the tall one only once. */
function orthogonalise(direction) {
  const [rows, columns] = direction.shape;
  if (rows < columns) return orthogonalise(direction.transpose()).transpose();
  const matrix = direction.mul(direction.square().sum().add(1e-14).rsqrt());
  const identity = tf.oneHot(tf.range(0, columns, 1, 'int32'), columns).toFloat();
  let gram = tf.matMul(matrix, matrix, true);
  let transform = identity.mul(ADAM_STEP_SIZE * Math.sqrt(rows));
  for (let step = 0; step < ORTHOGONALISING_STEPS; step++) {
    const factor = identity.mul(LINEAR).add(gram.mul(CUBIC)).add(gram.matMul(gram).mul(QUINTIC));
    transform = transform.matMul(factor);
    gram = factor.matMul(gram).matMul(factor);
  }
  return matrix.matMul(transform);
}

const zeroVariable = (like) => tf.variable(tf.zerosLike(like), false);

function muonFor(kernel) {
  const velocity = zeroVariable(kernel);
  function update(gradient, step) {
    const rate = learningRateAt(step);
    velocity.assign(velocity.mul(MOMENTUM).add(gradient));
    const ahead = velocity.mul(MOMENTUM).add(gradient);
    const direction = orthogonalise(ahead.reshape([-1, kernel.shape[3]])).reshape(kernel.shape);
    kernel.assign(kernel.mul(1 - rate * WEIGHT_DECAY).sub(direction.mul(rate)));
  }
  return { update, variables: [velocity] };
}

/** Written out because TensorFlow.js's Adam does not resume from a saved state to the last bit. */
function adamFor(weights) {
  const [mean, meanSquare] = [zeroVariable(weights), zeroVariable(weights)];
  function update(gradient, step) {
    function follow(running, latest, momentum) {
      running.assign(running.mul(momentum).add(latest.mul(1 - momentum)));
      return running.div(1 - momentum ** step);
    }
    const size = follow(meanSquare, gradient.square(), MOMENTUM_OF_SQUARES).sqrt().add(1e-8);
    const direction = follow(mean, gradient, MOMENTUM).div(size);
    weights.assign(weights.sub(direction.mul(ADAM_SHARE_OF_RATE * learningRateAt(step))));
  }
  return { update, variables: [mean, meanSquare] };
}

/** Muon for the convolutions after the first, and Adam for the rest. `variables` hold their momentum. */
export function createOptimiser(network) {
  const laterKernels = network.layers.slice(1).map(({ kernel }) => kernel);
  const parts = network.trainable.map((variable) => ({
    name: variable.name,
    ...(laterKernels.includes(variable) ? muonFor(variable) : adamFor(variable)),
  }));
  return {
    variables: parts.flatMap(({ variables }) => variables),
    takeStep(gradients, step) {
      for (const { name, update } of parts) update(gradients[name], step);
    },
  };
}
