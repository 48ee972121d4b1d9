import { workspaceCollection } from './workspaceCollection.js';

export const Scan = workspaceCollection('scans');
