import { workspaceCollection } from './workspaceCollection.js';

export const Dose = workspaceCollection('doses');
