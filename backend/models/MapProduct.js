import { layerOf } from '@leafwall/core/records/schemas/map.js';
import { workspaceCollection } from './workspaceCollection.js';

export const MapProduct = {
  ...workspaceCollection('maps'),
  /** The id is fixed, so a new map takes the place of the old one in its layer. */
  idOf: (map) => `${map.plotId}_${layerOf(map)}`,
};
