import { Asset } from 'expo-asset';

const walk = require.context('./walk', false, /\.jpg$/);

/** The photos of the sample walk in the order they were taken, as the bundler serves them. */
export const sampleWalkUris = () =>
  [...walk.keys()].sort().map((name) => Asset.fromModule(walk(name)).uri);
