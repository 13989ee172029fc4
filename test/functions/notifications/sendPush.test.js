import { randomUUID } from 'node:crypto';

import { createDevDependencies } from '../../../dev/functions/createDevDependencies.js';
import {
  loadDeviceLists,
  rebuildDeviceList,
} from '../../../functions/notifications/deviceLists.js';
import { sendPush } from '../../../functions/notifications/sendPush.js';
import { ports } from '../../support/environment.js';
import { failPushes, listPushes } from '../../support/fakes.js';
import { adminFirestore } from '../../support/isolatedProject.js';
import { createInstantClock } from '../support/fakeServices.js';

jest.mock('firebase-functions/logger');

const PUSH = { title: 'Ana', body: 'Hello', data: { notificationId: 'id' } };

const services = { ...createDevDependencies(ports), clock: createInstantClock(0) };
const deviceRef = adminFirestore.doc('users/ana/devices/phone');
let token;
let device;

beforeEach(async () => {
  token = randomUUID();
  await deviceRef.set({ pushToken: token, lastSeenAt: new Date() });
  device = { ref: deviceRef, pushToken: token };
});

test('a push that the gateway refuses twice is sent by the third attempt', async () => {
  await failPushes(token, { count: 2 });

  await sendPush(services, device, PUSH);

  expect(await listPushes(token)).toMatchObject([PUSH]);
});

test('a push that the gateway refuses three times is reported as unsent', async () => {
  await failPushes(token, { count: 3 });

  expect(await sendPush(services, device, PUSH)).toBe(false);
});

test('a device with an invalid token is removed', async () => {
  await failPushes(token, { status: 410 });

  await sendPush(services, device, PUSH);

  expect((await deviceRef.get()).exists).toBe(false);
});

test('a device that has replaced its invalid token is kept', async () => {
  await failPushes(token, { status: 410 });
  await deviceRef.set({ pushToken: 'replacement' });

  await sendPush(services, device, PUSH);

  expect((await deviceRef.get()).get('pushToken')).toBe('replacement');
});

test('an invalid token leaves a list that is out of date', async () => {
  await failPushes(token, { status: 410 });
  await rebuildDeviceList('ana');
  await deviceRef.delete();

  await sendPush(services, device, PUSH);

  expect(await loadDeviceLists(['ana'])).toEqual([[]]);
});
