import tf from '@tensorflow/tfjs-node';

function cosineDistance(guesses, answers) {
  const unit = (vectors) => vectors.mul(vectors.square().sum(-1, true).add(1e-6).rsqrt());
  return tf.sub(1, unit(guesses).mul(unit(answers)).sum(-1).mean());
}

/** How far the network's `guesses` are from one lesson of the teacher, cell by cell and view by view. */
export function imitationLoss(guesses, lesson) {
  const [views, cells, width] = guesses.shape;
  const features = tf.tensor(lesson, [views, width, cells]).transpose([0, 2, 1]);
  const { mean, variance } = tf.moments(features, [0, 1]);
  const answers = features.sub(mean).mul(variance.add(0.01).rsqrt());
  return cosineDistance(guesses, answers).add(cosineDistance(guesses.mean(1), answers.mean(1)));
}
