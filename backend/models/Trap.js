import { workspaceCollection } from './workspaceCollection.js';

export const Trap = workspaceCollection('traps');
