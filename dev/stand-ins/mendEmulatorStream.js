/**
 * When one write both changes a listener's result and ends another listener, the Firestore emulator
 * omits the message that makes the SDK report the change. Leaving a workspace does that to the list
 * of workspaces. A new connection delivers it.
 */
export const mendEmulatorStream = (records) => ({
  ...records,
  watchMembers: (workspaceId, onMembers, onFailure) =>
    records.watchMembers(workspaceId, onMembers, (failure) => {
      onFailure(failure);
      records.reconnect();
    }),
});
