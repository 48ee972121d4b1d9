import { readFileSync } from 'node:fs';

const STORED_USER_ID = 'FnHbPsizzZA04qkYXPLxCcHjRmPd';
const STORED_WORKSPACE_ID = '5f03c276-8be5-4a1b-95b6-951eb51d620b';

/** What the first release stored (tests/fixtures/format-1), as this user's and workspace's. */
export function format1For({ uid, workspaceId }) {
  function read(name) {
    const text = readFileSync(`tests/fixtures/format-1/${name}.json`, 'utf8')
      .replaceAll(STORED_USER_ID, uid)
      .replaceAll(STORED_WORKSPACE_ID, workspaceId);
    return Object.entries(JSON.parse(text));
  }
  const readFiles = (name) => read(name).map(([path, text]) => [path, Buffer.from(text, 'base64')]);

  return {
    documents: read('firestore'),
    media: readFiles('media'),
    phoneStorage: read('phone-storage'),
    phoneFiles: readFiles('phone-files'),
    exports: Object.fromEntries(read('exports')),
  };
}
