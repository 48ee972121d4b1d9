import { Refusal } from '@leafwall/core/records/Refusal.js';
import { id } from '@leafwall/core/records/schemas/fields.js';
import { HttpsError } from 'firebase-functions/v2/https';
import { object } from 'yup';
import { checkRate } from './checkRate.js';
import { checkRole } from './checkRole.js';
import { checkSession } from './checkSession.js';
import { validated } from './validated.js';

const ERROR_CODES = {
  'access.signedOut': 'unauthenticated',
  'access.notMember': 'permission-denied',
  'access.viewOnly': 'permission-denied',
  'access.ownerOnly': 'permission-denied',
  'access.notYourFile': 'permission-denied',
  'access.invalid': 'invalid-argument',
  'access.gone': 'not-found',
  'access.tooOften': 'resource-exhausted',
};

const inWorkspace = object({ workspaceId: id() });

const toHttpsError = ({ reason, values }) =>
  new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', reason, { reason, values });

/**
 * Turns routes by name, each `{ roles, input, rateLimit, handle }`, into the handler of a callable
 * that takes `{ name, data }`. Its checks run in this order: signed in, role in the workspace,
 * for the owner's own calls the session, input, rate limit.
 */
export function guarded(routes, adapters) {
  async function respond({ auth, data: call }) {
    if (!auth) throw new Refusal('access.signedOut');
    if (!routes.has(call?.name)) throw new Refusal('access.invalid', { field: 'name' });
    const { roles, input = object(), rateLimit, handle } = routes.get(call.name);
    const data = call.data ?? {};
    const { uid: userId, token } = auth;
    const scope = roles ? await validated(inWorkspace, data) : {};
    const role = roles ? await checkRole(scope.workspaceId, userId, roles) : null;
    if (roles?.every((allowed) => allowed === 'owner')) await checkSession(userId, token);
    const fields = await validated(input, data);
    if (rateLimit) await checkRate(userId, rateLimit, adapters.clock.now());
    return handle({ ...fields, ...scope }, { ...adapters, userId, token, role });
  }

  return (request) =>
    respond(request).catch((error) => {
      throw error instanceof Refusal ? toHttpsError(error) : error;
    });
}
