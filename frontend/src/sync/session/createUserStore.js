import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

/** What the screens know of one user's data. The mirror and the queues write it. */
export const createUserStore = () =>
  createStore(
    subscribeWithSelector(() => ({
      // The profile and the list are null until storage or the server has given them.
      profile: null,
      needsProfile: false,
      workspaces: null,
      chosenWorkspaceId: null,
      // The owners of other people's workspaces, by workspace.
      owners: null,
      // The workspaces that the user has opened or been shown on this phone.
      seenWorkspaceIds: null,

      // The server's records, by workspace and then by collection.
      copies: {},
      mirrorFailures: {},

      writes: [],
      writesHeldBy: null,
      uploads: [],
      uploadsHeldBy: null,
      // How much of each file on its way has gone, by key.
      sharesSent: {},

      connected: true,
      reachable: true,
    })),
  );
