import tf from '@tensorflow/tfjs-node';

const MOMENTUM = 0.9;
const WEIGHT_DECAY = 0.1;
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

/** Muon for the convolutions after the first, and Adam for the rest. Returns the function that takes one step. */
export function createOptimiser(network) {
  const adam = tf.train.adam(0, 0.9, 0.99, 1e-8);
  const kernels = network.layers
    .slice(1)
    .map(({ kernel }) => ({ kernel, velocity: tf.variable(tf.zerosLike(kernel), false) }));

  return function takeStep(gradients, learningRate) {
    const forAdam = { ...gradients };
    for (const { kernel, velocity } of kernels) {
      const gradient = gradients[kernel.name];
      delete forAdam[kernel.name];
      velocity.assign(velocity.mul(MOMENTUM).add(gradient));
      const ahead = velocity.mul(MOMENTUM).add(gradient);
      const direction = orthogonalise(ahead.reshape([-1, kernel.shape[3]])).reshape(kernel.shape);
      kernel.assign(kernel.mul(1 - learningRate * WEIGHT_DECAY).sub(direction.mul(learningRate)));
    }
    adam.learningRate = ADAM_SHARE_OF_RATE * learningRate;
    adam.applyGradients(forAdam);
  };
}
