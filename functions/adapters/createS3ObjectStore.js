import { buffer } from 'node:stream/consumers';

import { Client, CopyDestinationOptions, CopySourceOptions } from 'minio';

/** An `objectStore` on a private bucket of any server that speaks the S3 protocol. */
export const createS3ObjectStore = ({ endpoint, region, bucket, accessKey, secretKey }) => {
  const { protocol, hostname, port } = new URL(endpoint);
  const client = new Client({
    endPoint: hostname,
    port: port ? Number(port) : undefined,
    useSSL: protocol === 'https:',
    region,
    accessKey,
    secretKey,
  });

  return {
    // A signed POST enforces the key, type and size. A signed PUT enforces only the key.
    async createUploadLink({ key, contentType, maxSizeBytes, expiresInSec }) {
      const policy = client.newPostPolicy();
      policy.setBucket(bucket);
      policy.setKey(key);
      policy.setContentType(contentType);
      policy.setContentLengthRange(0, maxSizeBytes);
      policy.setExpires(new Date(Date.now() + expiresInSec * 1000));
      const { postURL, formData } = await client.presignedPostPolicy(policy);
      return { url: postURL, fields: formData };
    },

    createDownloadLink({ key, expiresInSec }) {
      return client.presignedGetObject(bucket, key, expiresInSec);
    },

    async getMetadata(key) {
      try {
        const { size } = await client.statObject(bucket, key);
        return { sizeBytes: size };
      } catch (error) {
        if (error.code === 'NotFound') {
          return null;
        }
        throw error;
      }
    },

    async readRange(key, start, length) {
      return buffer(await client.getPartialObject(bucket, key, start, length));
    },

    async copy(sourceKey, destinationKey) {
      await client.copyObject(
        new CopySourceOptions({ Bucket: bucket, Object: sourceKey }),
        new CopyDestinationOptions({ Bucket: bucket, Object: destinationKey }),
      );
    },

    async remove(keys) {
      const failures = await client.removeObjects(bucket, keys);
      if (failures.length > 0) {
        throw new Error(`${failures.length} of ${keys.length} objects were not removed`);
      }
    },

    async *list(prefix) {
      for await (const object of client.listObjectsV2(bucket, prefix, true)) {
        yield { key: object.name, modifiedAt: object.lastModified.getTime() };
      }
    },
  };
};
