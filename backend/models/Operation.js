import { workspaceCollection } from './workspaceCollection.js';

export const Operation = workspaceCollection('operations');
