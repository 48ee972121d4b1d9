import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createS3Media } from './s3Media.js';

/** An S3 server with one file which, like many, deletes several only given their Content-MD5. */
async function startStrictStore() {
  const store = { keys: ['scan/001.jpg'] };
  store.server = createServer(async (request, response) => {
    if (request.method === 'GET') {
      const contents = store.keys.map((key) => `<Contents><Key>${key}</Key></Contents>`);
      return response.end(`<ListBucketResult>${contents.join('')}</ListBucketResult>`);
    }
    const md5 = createHash('md5').update(await text(request));
    if (request.headers['content-md5'] !== md5.digest('base64')) {
      return response.writeHead(400).end('<Error><Code>MissingContentMD5</Code></Error>');
    }
    store.keys = [];
    response.end('<DeleteResult/>');
  });
  await once(store.server.listen(0, '127.0.0.1'), 'listening');
  return store;
}

test('a prefix is removed from a store that demands Content-MD5', async () => {
  vi.stubEnv('AWS_EC2_METADATA_DISABLED', 'true');
  const store = await startStrictStore();
  const media = createS3Media({
    endpoint: `http://127.0.0.1:${store.server.address().port}`,
    region: 'anywhere',
    bucket: 'leafwall',
    accessKeyId: 'key',
    readSecretAccessKey: () => 'secret',
  });

  await media.remove('scan/').finally(() => store.server.close());

  expect(store.keys).toEqual([]);
});
