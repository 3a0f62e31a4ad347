import { randomUUID } from 'node:crypto';

import { S3 } from '@aws-sdk/client-s3';

/** Creates an empty bucket on the server at `TEST_S3_ENDPOINT`. */
export async function createTestBucket() {
  const endpoint = process.env.TEST_S3_ENDPOINT;
  if (!endpoint) throw new Error('Set TEST_S3_ENDPOINT to the URL of an S3-compatible server.');

  const bucket = `treadlight-test-${randomUUID()}`;
  const credentials = {
    accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID ?? 'test',
    secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY ?? 'test',
  };
  const config = { endpoint, region: 'us-east-1', bucket, credentials };
  const client = new S3({ ...config, forcePathStyle: true });
  await client.createBucket({ Bucket: bucket });

  async function listKeys() {
    const { Contents: objects = [] } = await client.listObjectsV2({ Bucket: bucket });
    return objects.map(({ Key }) => Key);
  }

  return {
    config,
    settings: {
      PHOTO_DIR: '',
      S3_BUCKET: bucket,
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    listKeys,
    async delete() {
      for (const key of await listKeys()) await client.deleteObject({ Bucket: bucket, Key: key });
      await client.deleteBucket({ Bucket: bucket });
    },
  };
}
