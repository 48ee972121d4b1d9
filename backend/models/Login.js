import { getAuth } from 'firebase-admin/auth';

const NO_SUCH_LOGIN = ['auth/user-not-found', 'auth/invalid-email'];

function nullIfAbsent(error) {
  if (NO_SUCH_LOGIN.includes(error.code)) return null;
  throw error;
}

/** An account in Firebase Authentication. */
export const Login = {
  findByEmail: (email) => getAuth().getUserByEmail(email).catch(nullIfAbsent),
  exists: async (userId) => (await getAuth().getUser(userId).catch(nullIfAbsent)) !== null,
  /** When the password was last set, which ends every session begun before. */
  async sessionsEndedAtMs(userId) {
    const login = await getAuth().getUser(userId).catch(nullIfAbsent);
    return Date.parse(login?.tokensValidAfterTime);
  },
  remove: (userId) => getAuth().deleteUser(userId).catch(nullIfAbsent),
};
