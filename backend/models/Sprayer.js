import { workspaceCollection } from './workspaceCollection.js';

export const Sprayer = workspaceCollection('sprayers');
