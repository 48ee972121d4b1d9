const app = require('@leafwall/frontend/app.config');

// Its own id lets it sit on a phone beside the released app.
module.exports = {
  ...app,
  name: 'Leafwall Dev',
  scheme: 'leafwall-dev',
  ios: { ...app.ios, bundleIdentifier: `${app.ios.bundleIdentifier}.dev` },
  android: { ...app.android, package: `${app.android.package}.dev` },
};
