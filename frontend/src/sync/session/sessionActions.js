import { DELETE_TIMEOUT_MS } from '@leafwall/core/records/syncLimits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { selectIdsBeingDeleted, selectLanguage, selectUnsentCount } from '../selectors';

export function createSessionActions({ services, session, setUser }) {
  const { account, callables, locale } = services;
  const language = () => selectLanguage(session.getState().data.store.getState(), locale);

  /** Keeps the screen in place through the steps of `work`, each of which would change it. */
  async function holding(heldStatus, work) {
    session.setState({ heldStatus });
    try {
      await work();
    } finally {
      session.setState({ heldStatus: null });
    }
  }

  async function finishProfile({ displayName, orgType, workspaceName }) {
    await callables.call('setUpAccount', {
      displayName,
      orgType,
      workspaceName,
      units: locale.units,
    });
    session.getState().data.store.setState({ needsProfile: false });
  }

  async function leave(endSession) {
    const { data } = session.getState();
    await endSession();
    await Promise.all([data.wipe(), services.errorLog.clear(), setUser(null)]);
  }

  return {
    finishProfile,
    signIn: (login) => account.signIn(login),
    signOut: () => leave(account.signOut),
    resetPassword: (email) => account.resetPassword(email, language()),
    sendVerification: () => account.sendVerification(language()),

    signUp: ({ email, password, ...profile }) =>
      holding('signedOut', async () => {
        await account.signUp({ email, password });
        // Nothing waits on this mail, and Settings can send it again.
        account.sendVerification(language()).catch(() => {});
        await finishProfile(profile);
      }),

    /** What exists nowhere else, and so would be lost by signing out. */
    async countWorkOnPhone() {
      const { store, drafts } = session.getState().data;
      const state = store.getState();
      // A plot's drafts stay stored until the server has accepted its deletion.
      const deletedIds = selectIdsBeingDeleted(state);
      const draftedIds = (await drafts.subjectIds()).filter((id) => !deletedIds.has(id));
      return { drafts: draftedIds.length, unsent: selectUnsentCount(state) };
    },

    async reloadUser() {
      const user = await account.reload();
      if (user.uid === (await account.currentUserId())) await setUser(user);
      return user;
    },

    deleteAccount: (password) =>
      holding('signedIn', async () => {
        await account.confirmPassword(password).catch((failure) => {
          throw failure.reason === 'auth.wrongLogin'
            ? new Refusal('settings.wrongPassword')
            : failure;
        });
        await callables.call('deleteAccount', {}, { timeoutMs: DELETE_TIMEOUT_MS });
        await leave(account.remove);
      }),
  };
}
