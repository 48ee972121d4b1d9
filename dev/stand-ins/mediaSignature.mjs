import { createHmac } from 'node:crypto';

// No secret, like the emulators' own tokens: signing is here so that a URL which a real store
// would reject is rejected in development too.
const SIGNING_KEY = 'leafwall-development';

export const mediaSignature = ({ method, key, expires, size = '', contentType = '' }) =>
  createHmac('sha256', SIGNING_KEY)
    .update([method, key, expires, size, contentType].join('\n'))
    .digest('hex');
