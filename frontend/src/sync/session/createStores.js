import { createStore } from 'zustand';
import { createUserData } from './createUserData';
import { phoneKeys } from '../userKeys';
import { delay } from '../../utils/delay';
import { oneAtATime } from '../../utils/oneAtATime';
import { createSessionActions } from './sessionActions';

/** The session store, which holds who is signed in and that user's `data`, and what changes it. */
export function createStores(givenServices) {
  const services = { delay, ...givenServices };
  const phone = phoneKeys(services.storage);
  // Never opened, so hooks find empty data instead of none while nobody is signed in.
  const emptyData = createUserData(services, null);
  const session = createStore(() => ({
    known: false,
    user: null,
    data: emptyData,
    heldStatus: null,
  }));
  const inTurn = oneAtATime((step) => step());
  let hasScreens = false;

  async function openDataOf(user) {
    let { data } = session.getState();
    if (data.userId !== (user?.uid ?? null)) {
      data.close();
      data = user ? createUserData(services, user.uid) : emptyData;
      if (user) await data.open();
    }
    if (user && hasScreens) data.startMirror();
    session.setState({ known: true, user, data });
  }

  // Firebase Auth checks a stored session with its server before it reports it, which can take a
  // minute on a bad signal. The last user's plots open meanwhile; nothing is sent until then.
  async function restoreLastUser() {
    const user = await phone.read('lastUser');
    if (user) await openDataOf(user);
  }

  /** If a session ends by itself, as after a password reset, unsent work waits for that user. */
  const setUser = (user) =>
    inTurn(async () => {
      const before = session.getState().data;
      await openDataOf(user);
      await (user ? phone.write('lastUser', user) : phone.remove('lastUser'));
      if (before.userId && before.userId !== user?.uid) {
        await Promise.all([before.wipeCopies(), services.notifier.clear()]);
      }
    });

  function addScreens() {
    hasScreens = true;
    const { user, data } = session.getState();
    if (user) data.startMirror();
  }

  function shutDown() {
    hasScreens = false;
    session.getState().data.close();
    session.setState(session.getInitialState());
  }

  let holders = 0;
  let stopWatchingAccount;

  /** The screens and the background task each start the stores. They run until both stop. */
  function start({ inBackground = false } = {}) {
    holders += 1;
    if (!inBackground) inTurn(addScreens);
    if (holders === 1) {
      inTurn(restoreLastUser);
      stopWatchingAccount = services.account.watch(setUser);
    }
    return async function stop() {
      holders -= 1;
      if (holders > 0) return;
      stopWatchingAccount();
      await inTurn(shutDown);
    };
  }

  return {
    session,
    start,
    restored: () => inTurn(() => session.getState().data),
    actions: createSessionActions({ services, session, setUser }),
  };
}
