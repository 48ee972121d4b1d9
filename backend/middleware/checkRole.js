import { Refusal } from '@leafwall/core/records/Refusal.js';
import { Member } from '../models/Member.js';

/** The user's role in the workspace, which must be one of `roles`. */
export async function checkRole(workspaceId, userId, roles) {
  const member = await Member.find(workspaceId, userId);
  if (!member) throw new Refusal('access.notMember');
  if (roles.includes(member.role)) return member.role;
  throw new Refusal(roles.includes('editor') ? 'access.viewOnly' : 'access.ownerOnly');
}
