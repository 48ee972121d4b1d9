import { workspaceCollection } from './workspaceCollection.js';

export const Plot = workspaceCollection('plots');
