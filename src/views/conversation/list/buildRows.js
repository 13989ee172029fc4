import { getStartOfDay } from '../../../time/calendar';
import { MINUTE_MS } from '../../../time/durations';

const MAX_RUN_GAP_MS = 3 * MINUTE_MS;

const continuesRun = (previousRow, message) =>
  previousRow?.type === 'message' &&
  previousRow.message.senderId === message.senderId &&
  message.createdAt - previousRow.message.createdAt <= MAX_RUN_GAP_MS;

/**
 * Returns the rows of the inverted list, newest first, from `messages` and `outboxItems` that are
 * oldest first. `unread` is `{ messageId, count }` for the divider, or null. A run is a sequence
 * of one sender's messages, each within 3 minutes of the one before.
 */
export const buildRows = ({ messages, outboxItems, unread }) => {
  const rows = [];
  let previousDay = null;

  messages.forEach(message => {
    const day = getStartOfDay(message.createdAt);
    if (day !== previousDay) {
      rows.push({ type: 'day', key: `day/${day}`, day });
      previousDay = day;
    }
    if (message.id === unread?.messageId) {
      rows.push({ type: 'unread', key: 'unread', count: unread.count });
    }
    const isFirstInRun = !continuesRun(rows.at(-1), message);
    if (!isFirstInRun) {
      rows.at(-1).isLastInRun = false;
    }
    rows.push({ type: 'message', key: message.id, message, isFirstInRun, isLastInRun: true });
  });

  // The listener can deliver a message before the outbox has the response to its send.
  const messageIds = new Set(messages.map(({ id }) => id));
  outboxItems
    .filter(({ id }) => !messageIds.has(id))
    .forEach(({ id }) => rows.push({ type: 'outbox', key: id }));

  return rows.reverse();
};
