/** The user's role in a workspace, and whose it is if not their own. */
export function accessText({ role, owner }, t) {
  const roleName = t(`terms.role.${role}`);
  return owner ? t('sharing.roleIn', { role: roleName, owner: owner.displayName }) : roleName;
}
