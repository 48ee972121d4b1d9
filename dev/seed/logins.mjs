export const PASSWORD = 'leafwall-dev';

/** The sample farm's members, by role. They exist only in the local emulator. */
export const LOGINS = {
  owner: { email: 'owner@leafwall.test', displayName: 'Sample Owner', orgType: 'technician' },
  editor: { email: 'editor@leafwall.test', displayName: 'Sample Editor', orgType: 'farmer' },
  viewer: { email: 'viewer@leafwall.test', displayName: 'Sample Viewer', orgType: 'distributor' },
};
