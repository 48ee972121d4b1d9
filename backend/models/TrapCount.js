import { workspaceCollection } from './workspaceCollection.js';

export const TrapCount = workspaceCollection('trapCounts');
