export const userPath = (userId) => `users/${userId}`;
export const alertsPath = (userId) => `${userPath(userId)}/alerts`;

export const workspacePath = (workspaceId) => `workspaces/${workspaceId}`;
export const collectionPath = (workspaceId, collection) =>
  `${workspacePath(workspaceId)}/${collection}`;
export const recordPath = (workspaceId, collection, id) =>
  `${collectionPath(workspaceId, collection)}/${id}`;
