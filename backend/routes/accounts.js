import { NAME_LENGTH } from '@leafwall/core/records/limits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { choiceOf, id, optional, textUpTo } from '@leafwall/core/records/schemas/fields.js';
import { profileSchema } from '@leafwall/core/records/schemas/profile.js';
import { object } from 'yup';
import { checkRole } from '../middleware/checkRole.js';
import { cascade } from '../models/cascade.js';
import { Login } from '../models/Login.js';
import { Member } from '../models/Member.js';
import { User } from '../models/User.js';
import { Workspace } from '../models/Workspace.js';

/** The window that Firebase Authentication itself gives for deleting a login. */
const RECENT_SIGN_IN_S = 5 * 60;

export const setUpAccount = {
  input: profileSchema.shape({ workspaceName: textUpTo(NAME_LENGTH) }),
  async handle({ workspaceName, ...profile }, { userId, token, clock }) {
    // A token stays valid for up to an hour after its login is deleted.
    if (!(await Login.exists(userId))) throw new Refusal('access.accountDeleted');
    const { email } = token;
    await Workspace.createFirst({ name: workspaceName, userId, email, profile }, clock.now());
  },
};

export const previewDeletion = {
  input: object({
    scope: choiceOf(['workspace', 'account']),
    workspaceId: id().when('scope', { is: 'account', then: optional }),
  }),
  async handle({ scope, workspaceId }, { userId }) {
    if (scope === 'workspace') {
      await checkRole(workspaceId, userId, ['owner']);
      return Workspace.countContents([workspaceId]);
    }
    const owned = (await Member.listForUser(userId)).filter(({ role }) => role === 'owner');
    return Workspace.countContents(owned.map((membership) => membership.workspaceId));
  },
};

/** Removes a user's profile, alerts and memberships, and the workspaces that they own. */
export async function eraseAccount(userId, adapters) {
  await cascade(await User.remove(userId, adapters.clock.now()), adapters);
}

export const deleteAccount = {
  async handle(_, { userId, token, ...adapters }) {
    const signedInForS = Date.parse(adapters.clock.now()) / 1000 - token.auth_time;
    if (signedInForS > RECENT_SIGN_IN_S) throw new Refusal('access.signInAgain');
    await eraseAccount(userId, adapters);
  },
};

export const shareDisplayName = (userId) => Member.copyDisplayName(userId);
