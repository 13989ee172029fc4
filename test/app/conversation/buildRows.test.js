import { MINUTE_MS } from '../../../src/time/durations';
import { buildRows } from '../../../src/views/conversation/list/buildRows';
import { createMessage, MIRA } from '../support/exampleData';

const NOON = new Date(2027, 0, 10, 12).getTime();

const createMessageAt = (id, minutesAfterNoon, overrides) =>
  createMessage({ id, createdAt: NOON + minutesAfterNoon * MINUTE_MS, ...overrides });

const buildRowsInReadingOrder = input =>
  buildRows({ outboxItems: [], unread: null, ...input }).reverse();

const getRunFlags = rows =>
  rows.filter(({ type }) => type === 'message').map(row => [row.isFirstInRun, row.isLastInRun]);

test('puts a separator before the first message of each day', () => {
  const messages = [createMessageAt('a', 0), createMessageAt('b', 719), createMessageAt('c', 720)];

  const rows = buildRowsInReadingOrder({ messages });

  expect(rows.map(({ type }) => type)).toEqual(['day', 'message', 'message', 'day', 'message']);
});

test('groups the messages of one sender within 3 minutes', () => {
  const messages = [createMessageAt('a', 0), createMessageAt('b', 3), createMessageAt('c', 6)];

  expect(getRunFlags(buildRowsInReadingOrder({ messages }))).toEqual([
    [true, false],
    [false, false],
    [false, true],
  ]);
});

test.each([
  ['a longer gap', [createMessageAt('a', 0), createMessageAt('b', 3.1)]],
  ['another sender', [createMessageAt('a', 0), createMessageAt('b', 1, { senderId: MIRA.id })]],
  ['midnight', [createMessageAt('a', 719), createMessageAt('b', 720)]],
])('ends a run at %s', (_cause, messages) => {
  expect(getRunFlags(buildRowsInReadingOrder({ messages }))).toEqual([
    [true, true],
    [true, true],
  ]);
});

test('puts the unread divider before the first unread message', () => {
  const messages = [createMessageAt('a', 0), createMessageAt('b', 1)];

  const rows = buildRowsInReadingOrder({ messages, unread: { messageId: 'b', count: 1 } });

  expect(rows.slice(1).map(({ key }) => key)).toEqual(['a', 'unread', 'b']);
});

test('ends with the outbox items that are not messages yet', () => {
  const outboxItems = [{ id: 'accepted' }, { id: 'queued' }];

  const rows = buildRowsInReadingOrder({ messages: [createMessageAt('accepted', 0)], outboxItems });

  expect(rows.slice(1)).toMatchObject([
    { type: 'message', key: 'accepted' },
    { type: 'outbox', key: 'queued' },
  ]);
});
