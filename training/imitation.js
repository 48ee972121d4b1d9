import tf from '@tensorflow/tfjs-node';

export const DESCRIPTION_WIDTH = 768;

const unit = (vectors) => vectors.mul(vectors.square().sum(-1, true).add(1e-6).rsqrt());

/** The cosine distance between the network's `guesses` and the teacher's standardised descriptions. */
export function imitationLoss(guesses, descriptions) {
  const { mean, variance } = tf.moments(descriptions, 0);
  const answers = descriptions.sub(mean).mul(variance.add(0.01).rsqrt());
  return tf.sub(1, unit(guesses).mul(unit(answers)).sum(-1).mean());
}
