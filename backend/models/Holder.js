import { workspaceCollection } from './workspaceCollection.js';

export const Holder = workspaceCollection('holders');
