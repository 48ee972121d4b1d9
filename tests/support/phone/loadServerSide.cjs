// The Admin SDK cannot load as React Native code. Jest transforms no .cjs file, so this is Node's
// own import, outside the sandbox.
module.exports = () => import('../server/server.mjs');
