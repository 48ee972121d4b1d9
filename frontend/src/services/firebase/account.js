import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  reload,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { throwFailure } from './failures';

const toUser = ({ uid, email, emailVerified }) => ({ uid, email, emailVerified });

export function createAccount(auth) {
  async function currentUser() {
    await auth.authStateReady();
    return auth.currentUser;
  }

  return {
    watch: (onUser) => onAuthStateChanged(auth, (user) => onUser(user && toUser(user))),
    currentUserId: async () => (await currentUser())?.uid ?? null,

    signIn: ({ email, password }) =>
      signInWithEmailAndPassword(auth, email, password).catch(throwFailure),
    signUp: ({ email, password }) =>
      createUserWithEmailAndPassword(auth, email, password).catch(throwFailure),
    signOut: () => signOut(auth),

    async resetPassword(email, language) {
      auth.languageCode = language;
      await sendPasswordResetEmail(auth, email).catch((error) => {
        // The answer must not tell who has an account.
        if (error.code !== 'auth/user-not-found') throwFailure(error);
      });
    },

    async sendVerification(language) {
      auth.languageCode = language;
      await sendEmailVerification(await currentUser()).catch(throwFailure);
    },

    async reload() {
      const user = await currentUser();
      await reload(user).catch(throwFailure);
      return toUser(user);
    },

    async confirmPassword(password) {
      const user = await currentUser();
      const credential = EmailAuthProvider.credential(user.email, password);
      await reauthenticateWithCredential(user, credential).catch(throwFailure);
    },

    remove: async () => deleteUser(await currentUser()).catch(throwFailure),
  };
}
