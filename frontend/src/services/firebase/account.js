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
import { answerTo } from './deadline';

const toUser = ({ uid, email, emailVerified }) => ({ uid, email, emailVerified });

export function createAccount(auth) {
  async function currentUser() {
    await answerTo(auth.authStateReady());
    return auth.currentUser;
  }

  return {
    watch: (onUser) => onAuthStateChanged(auth, (user) => onUser(user && toUser(user))),
    currentUserId: async () => (await currentUser())?.uid ?? null,

    signIn: ({ email, password }) => answerTo(signInWithEmailAndPassword(auth, email, password)),
    signUp: ({ email, password }) =>
      answerTo(createUserWithEmailAndPassword(auth, email, password)),
    signOut: () => signOut(auth),

    async resetPassword(email, language) {
      auth.languageCode = language;
      const sending = sendPasswordResetEmail(auth, email).catch((error) => {
        // The answer must not tell who has an account.
        if (error.code !== 'auth/user-not-found') throw error;
      });
      await answerTo(sending);
    },

    async sendVerification(language) {
      auth.languageCode = language;
      await answerTo(sendEmailVerification(await currentUser()));
    },

    async reload() {
      const user = await currentUser();
      await answerTo(reload(user));
      return toUser(user);
    },

    async confirmPassword(password) {
      const user = await currentUser();
      const credential = EmailAuthProvider.credential(user.email, password);
      await answerTo(reauthenticateWithCredential(user, credential));
    },

    remove: async () => answerTo(deleteUser(await currentUser())),
  };
}
