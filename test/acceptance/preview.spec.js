/** Tests of the preview's own controls. If one had no effect, the tests that use it would pass. */
import { getLoopbackUrl } from '../../dev/ports.js';
import { ports } from '../support/environment.js';
import { DAY_MS } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';

const canReachBackend = phone =>
  phone.evaluate(
    (_services, url) =>
      fetch(url).then(
        () => true,
        () => false,
      ),
    `${getLoopbackUrl(ports.fakes)}/mail?to=nobody`,
  );

test('an offline phone reaches no server until it reconnects', async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.setOnline(false);
  expect(await canReachBackend(phone)).toBe(false);

  await phone.setOnline(true);
  expect(await canReachBackend(phone)).toBe(true);
});

test('a shifted device clock survives a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  const expectedMinimumMs = Date.now() + DAY_MS;

  await phone.shiftClock(DAY_MS);
  await phone.restart();

  expect(await phone.evaluate(() => new Date().getTime())).toBeGreaterThan(expectedMinimumMs);
});
