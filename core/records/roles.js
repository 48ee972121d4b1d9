export const INVITABLE_ROLES = ['editor', 'viewer'];
export const EDITING_ROLES = ['owner', 'editor'];
export const MEMBER_ROLES = ['owner', ...INVITABLE_ROLES];

export const canEdit = (role) => EDITING_ROLES.includes(role);
