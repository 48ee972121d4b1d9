import tf from '@tensorflow/tfjs-node';

/** The default of TensorFlow's FusedBatchNorm. */
export const BATCH_NORM_EPSILON = 0.0001;

function runNative(name, inputs, outputCount) {
  const backend = tf.backend();
  const floats = { name: 'T', type: backend.binding.TF_ATTR_TYPE, value: backend.binding.TF_FLOAT };
  return backend.executeMultipleOutputs(name, [floats], inputs, outputCount);
}

/**
 * Batch norm and ReLU on TensorFlow's fused kernels, with the batch's mean and variance.
 * TensorFlow.js composes both from many small operations, each a pass over the whole batch.
 */
export function normaliseAndRectify(batch, batchScale, batchOffset) {
  let moments;
  const output = tf.customGrad((input, scale, offset, save) => {
    const unused = tf.zeros([0]);
    const [normalised, mean, variance, ...kept] = runNative(
      'FusedBatchNorm',
      [input, scale, offset, unused, unused],
      5,
    );
    const value = tf.relu(normalised);
    moments = { mean: mean.dataSync(), variance: variance.dataSync() };
    save([value, input, scale, ...kept]);
    const gradFunc = (gradient, [rectified, ...saved]) => {
      const [beforeRectifying] = runNative('ReluGrad', [gradient, rectified], 1);
      return runNative('FusedBatchNormGrad', [beforeRectifying, ...saved], 5).slice(0, 3);
    };
    return { value, gradFunc };
  })(batch, batchScale, batchOffset);
  return { output, ...moments };
}
