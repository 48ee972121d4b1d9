// TensorFlow.js variables as plain arrays, which can be posted between threads and saved.
import tf from '@tensorflow/tfjs-node';

export const valuesOf = (variables) => variables.map((variable) => variable.dataSync());

export function setValues(variables, values) {
  variables.forEach((variable, index) => variable.assign(tf.tensor(values[index], variable.shape)));
}
