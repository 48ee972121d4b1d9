import { workspaceCollection } from './workspaceCollection.js';

/** A plot's risk forecast for the week, under the plot's id. It is written with its weather. */
export const Risk = workspaceCollection('risks');
