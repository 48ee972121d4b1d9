import { getAuth } from 'firebase-admin/auth';
import { setTimeout as sleep } from 'node:timers/promises';
import { projectId, urlOf } from '../../../dev/stack/environment.mjs';

/** The development backend verifies every new address. A real one starts like this. */
export const unverify = ({ uid }) => getAuth().updateUser(uid, { emailVerified: false });

/** Opens the link in the last mail that Firebase Authentication sent to `email`. */
export async function openMailedLink(email, fields = {}) {
  const mails = await fetch(`${urlOf('auth')}/emulator/v1/projects/${projectId}/oobCodes`);
  const { oobLink } = (await mails.json()).oobCodes.findLast((mail) => mail.email === email);
  const link = new URL(oobLink);
  Object.entries(fields).forEach(([name, value]) => link.searchParams.set(name, value));
  await fetch(link);
}

export async function resetPassword(email, newPassword) {
  // Sessions are dated in whole seconds.
  await sleep(1000);
  await getAuth().generatePasswordResetLink(email);
  await openMailedLink(email, { newPassword });
}
