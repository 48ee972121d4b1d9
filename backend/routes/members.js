import { Refusal } from '@leafwall/core/records/Refusal.js';
import { INVITABLE_ROLES } from '@leafwall/core/records/roles.js';
import { choiceOf, email as emailAddress, id } from '@leafwall/core/records/schemas/fields.js';
import { object } from 'yup';
import { cascade } from '../models/cascade.js';
import { Login } from '../models/Login.js';
import { Member } from '../models/Member.js';

export const inviteMember = {
  roles: ['owner'],
  input: object({ email: emailAddress(), role: choiceOf(INVITABLE_ROLES) }),
  async handle({ workspaceId, email, role }, { userId: ownerId }) {
    const login = await Login.findByEmail(email);
    if (login?.uid === ownerId) throw new Refusal('access.ownerStays');
    // Anyone can sign up under another person's address. Only its holder can verify it.
    if (!login?.emailVerified) throw new Refusal('access.noSuchAccount', { email });
    await Member.add({ workspaceId, userId: login.uid, email, role });
  },
};

export const changeRole = {
  roles: ['owner'],
  input: object({ userId: id(), role: choiceOf(INVITABLE_ROLES) }),
  async handle({ workspaceId, userId, role }, { userId: ownerId }) {
    if (userId === ownerId) throw new Refusal('access.ownerStays');
    await Member.update(workspaceId, userId, { role });
  },
};

export const revokeMember = {
  roles: ['owner'],
  input: object({ userId: id() }),
  async handle({ workspaceId, userId }, { userId: ownerId, ...adapters }) {
    if (userId === ownerId) throw new Refusal('access.ownerStays');
    await cascade(await Member.remove(workspaceId, userId, adapters.clock.now()), adapters);
  },
};
