import { NAME_LENGTH } from '@leafwall/core/records/limits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { MEMBER_ROLES } from '@leafwall/core/records/roles.js';
import { id, textUpTo } from '@leafwall/core/records/schemas/fields.js';
import { object } from 'yup';
import { cascade } from '../models/cascade.js';
import { Member } from '../models/Member.js';
import { Workspace } from '../models/Workspace.js';

export const createWorkspace = {
  input: object({ workspaceId: id(), name: textUpTo(NAME_LENGTH) }),
  handle: ({ workspaceId, name }, { userId, token, clock }) =>
    Workspace.create({ workspaceId, name, userId, email: token.email }, clock.now()),
};

export const renameWorkspace = {
  roles: ['owner'],
  input: object({ name: textUpTo(NAME_LENGTH) }),
  handle: ({ workspaceId, name }, { userId }) => Workspace.rename({ workspaceId, name, userId }),
};

export const leaveWorkspace = {
  roles: MEMBER_ROLES,
  async handle({ workspaceId }, { userId, role, ...adapters }) {
    if (role === 'owner') throw new Refusal('access.ownerStays');
    await cascade(await Member.remove(workspaceId, userId, adapters.clock.now()), adapters);
  },
};

export const deleteWorkspace = {
  roles: ['owner'],
  async handle({ workspaceId }, adapters) {
    await cascade(await Workspace.remove(workspaceId, adapters.clock.now()), adapters);
  },
};
