import { randomUUID } from 'node:crypto';

import { createS3ObjectStore } from '../../functions/adapters/createS3ObjectStore.js';
import { objectStore as fakeObjectStore, uploadFile } from '../support/fakes.js';
import { waitUntil } from '../support/waitUntil.js';

const BYTES = Buffer.from('0123456789');

const implementations = [['fake', fakeObjectStore]];
if (process.env.TILLTHEN_TEST_S3_ENDPOINT) {
  implementations.push([
    'S3',
    createS3ObjectStore({
      endpoint: process.env.TILLTHEN_TEST_S3_ENDPOINT,
      region: 'us-east-1',
      bucket: process.env.TILLTHEN_TEST_S3_BUCKET,
      accessKey: process.env.TILLTHEN_TEST_S3_ACCESS_KEY,
      secretKey: process.env.TILLTHEN_TEST_S3_SECRET_KEY,
    }),
  ]);
}

const createKey = (prefix = 'contract/') => `${prefix}${randomUUID()}`;

describe.each(implementations)('the %s object store', (_name, objectStore) => {
  const createUploadLink = (key, overrides) =>
    objectStore.createUploadLink({
      key,
      contentType: 'image/png',
      maxSizeBytes: BYTES.length,
      expiresInSec: 600,
      ...overrides,
    });

  const arrangeObject = async prefix => {
    const key = createKey(prefix);
    expect((await uploadFile(await createUploadLink(key), BYTES)).ok).toBe(true);
    return key;
  };

  test('serves an upload through a download link', async () => {
    const key = await arrangeObject();

    const response = await fetch(await objectStore.createDownloadLink({ key, expiresInSec: 600 }));

    expect(await response.text()).toBe('0123456789');
  });

  test('refuses a download without a signature', async () => {
    const url = new URL(
      await objectStore.createDownloadLink({ key: await arrangeObject(), expiresInSec: 600 }),
    );

    expect((await fetch(`${url.origin}${url.pathname}`)).ok).toBe(false);
  });

  test('refuses an expired download link', async () => {
    const url = await objectStore.createDownloadLink({
      key: await arrangeObject(),
      expiresInSec: 1,
    });

    await waitUntil(async () => !(await fetch(url)).ok);

    expect((await fetch(url)).status).toBe(403);
  });

  test('refuses an expired upload link', async () => {
    const link = await createUploadLink(createKey(), { expiresInSec: 1 });

    await waitUntil(async () => !(await uploadFile(link, BYTES)).ok);

    expect((await uploadFile(link, BYTES)).ok).toBe(false);
  });

  test('refuses an upload over maxSizeBytes', async () => {
    const link = await createUploadLink(createKey(), { maxSizeBytes: BYTES.length - 1 });

    expect((await uploadFile(link, BYTES)).ok).toBe(false);
  });

  test.each([
    ['key', createKey()],
    ['Content-Type', 'text/html'],
  ])('refuses an upload whose %s differs from the link', async (field, value) => {
    const { url, fields } = await createUploadLink(createKey());

    expect((await uploadFile({ url, fields: { ...fields, [field]: value } }, BYTES)).ok).toBe(
      false,
    );
  });

  test('reports the size of an object', async () => {
    expect(await objectStore.getMetadata(await arrangeObject())).toEqual({ sizeBytes: 10 });
  });

  test('reports null for a missing object', async () => {
    expect(await objectStore.getMetadata(createKey())).toBeNull();
  });

  test.each([
    [0, 2, '01'],
    [7, 3, '789'],
  ])('reads from offset %i for %i bytes', async (start, length, expectedText) => {
    const bytes = await objectStore.readRange(await arrangeObject(), start, length);

    expect(bytes.toString()).toBe(expectedText);
  });

  test('keeps a copy unchanged when its source is overwritten', async () => {
    const sourceKey = await arrangeObject();
    const copyKey = createKey();

    await objectStore.copy(sourceKey, copyKey);
    await uploadFile(await createUploadLink(sourceKey), Buffer.from('changed'));

    expect((await objectStore.readRange(copyKey, 0, 10)).toString()).toBe('0123456789');
  });

  test('removes objects and ignores missing keys', async () => {
    const key = await arrangeObject();

    await objectStore.remove([createKey(), key]);

    expect(await objectStore.getMetadata(key)).toBeNull();
  });

  test('lists only the objects under a prefix, at any depth', async () => {
    const prefix = `${createKey()}/`;
    const key = await arrangeObject(`${prefix}nested/`);
    await arrangeObject();

    const objects = [];
    for await (const object of objectStore.list(prefix)) {
      objects.push(object);
    }

    expect(objects).toEqual([{ key, modifiedAt: expect.any(Number) }]);
  });
});
