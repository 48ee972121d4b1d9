import { createHash } from 'node:crypto';
import { SIGNED_URL_LIFETIME_S } from './signedUrls.js';

/** The SDK sends a CRC32 with a delete of several files. Many stores take only the older MD5. */
const md5ForDeletes =
  (next, { commandName }) =>
  (args) => {
    if (commandName === 'DeleteObjectsCommand') {
      const { headers, body } = args.request;
      delete headers['x-amz-checksum-crc32'];
      delete headers['x-amz-sdk-checksum-algorithm'];
      headers['content-md5'] = createHash('md5').update(body).digest('base64');
    }
    return next(args);
  };

async function connect({ endpoint, region, accessKeyId, readSecretAccessKey }) {
  const [{ S3, GetObjectCommand, PutObjectCommand, paginateListObjectsV2 }, { getSignedUrl }] =
    await Promise.all([import('@aws-sdk/client-s3'), import('@aws-sdk/s3-request-presigner')]);
  const client = new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey: readSecretAccessKey() },
    forcePathStyle: true,
    // Otherwise an upload URL carries the checksum of an empty body, and the store refuses the file.
    requestChecksumCalculation: 'WHEN_REQUIRED',
  });
  client.middlewareStack.add(md5ForDeletes, { step: 'build', priority: 'low' });
  return {
    client,
    pages: (request) => paginateListObjectsV2({ client }, request),
    signGet: (request, options) => getSignedUrl(client, new GetObjectCommand(request), options),
    signPut: (request, options) => getSignedUrl(client, new PutObjectCommand(request), options),
  };
}

/**
 * The server's MediaStore, on any store that speaks the S3 protocol. A prefix ends in a slash.
 * The S3 client loads on first use, so functions that touch no file never pay for it.
 */
export function createS3Media({ bucket: Bucket, urlLifetimeS = SIGNED_URL_LIFETIME_S, ...access }) {
  let connection;
  const connected = () => (connection ??= connect(access));

  /** Up to 1,000 keys at a time, which is also the most that one delete request takes. */
  async function* pagesOfKeys(Prefix) {
    const { pages } = await connected();
    for await (const { Contents = [] } of pages({ Bucket, Prefix })) {
      if (Contents.length > 0) yield Contents.map(({ Key }) => Key);
    }
  }

  return {
    async put(Key, Body, { contentType }) {
      const { client } = await connected();
      await client.putObject({ Bucket, Key, Body, ContentType: contentType });
    },

    async read(Key) {
      const { client } = await connected();
      const { Body } = await client.getObject({ Bucket, Key });
      return Buffer.from(await Body.transformToByteArray());
    },

    async getUrl(Key) {
      const { signGet } = await connected();
      return signGet({ Bucket, Key }, { expiresIn: urlLifetimeS });
    },

    async getUploadUrl(Key, { size, contentType }) {
      const { signPut } = await connected();
      return signPut(
        { Bucket, Key, ContentLength: size, ContentType: contentType },
        { expiresIn: urlLifetimeS, signableHeaders: new Set(['content-type']) },
      );
    },

    async list(prefix) {
      const keys = [];
      for await (const page of pagesOfKeys(prefix)) keys.push(...page);
      return keys;
    },

    async remove(keyOrPrefix) {
      const { client } = await connected();
      if (!keyOrPrefix.endsWith('/')) {
        await client.deleteObject({ Bucket, Key: keyOrPrefix });
        return;
      }
      for await (const keys of pagesOfKeys(keyOrPrefix)) {
        const Delete = { Objects: keys.map((Key) => ({ Key })), Quiet: true };
        const { Errors: [failure] = [] } = await client.deleteObjects({ Bucket, Delete });
        if (failure) throw new Error(`Could not delete ${failure.Key}: ${failure.Message}`);
      }
    },
  };
}
