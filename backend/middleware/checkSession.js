import { Refusal } from '@leafwall/core/records/Refusal.js';
import { Login } from '../models/Login.js';

/** A token outlasts a password reset by up to an hour. This refuses it at once. */
export async function checkSession(userId, token) {
  const endedAtMs = await Login.sessionsEndedAtMs(userId);
  if (token.auth_time * 1000 < endedAtMs) throw new Refusal('access.passwordChanged');
}
