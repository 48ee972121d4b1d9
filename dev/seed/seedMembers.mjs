import { Member } from '@leafwall/backend/models/Member.js';
import { User } from '@leafwall/backend/models/User.js';
import { Workspace } from '@leafwall/backend/models/Workspace.js';
import { profileSchema } from '@leafwall/core/records/schemas/profile.js';
import { getAuth } from 'firebase-admin/auth';
import { LOGINS, PASSWORD } from './logins.mjs';

/** Makes the test logins and their one workspace. Returns the owner's id. */
export async function seedMembers(workspaceId, now) {
  const userIds = {};
  for (const [role, { email, ...profile }] of Object.entries(LOGINS)) {
    const { uid: userId } = await getAuth()
      .getUserByEmail(email)
      .catch(() => getAuth().createUser({ email, password: PASSWORD, emailVerified: true }));
    await User.ref(userId).set({
      ...profileSchema.cast(profile),
      authSubject: userId,
      createdAt: now,
    });
    const member = { workspaceId, userId, email };
    if (role === 'owner') await Workspace.create({ ...member, name: 'Sample farm' }, now);
    else await Member.add({ ...member, role });
    userIds[role] = userId;
  }
  return userIds.owner;
}
