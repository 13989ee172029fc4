import {
  createRevealQueue,
  REVEAL_STAGGER_MS,
} from '../../../src/views/conversation/list/createRevealQueue';
import { createNotes } from './support/exampleMessages';

test('reveals are staggered, oldest first', () => {
  const queue = createRevealQueue();
  const startedIds = [];
  createNotes(3)
    .reverse()
    .forEach(message => queue.enqueue(message, () => startedIds.push(message.id)));

  jest.advanceTimersByTime(REVEAL_STAGGER_MS);

  expect(startedIds).toEqual(['note1', 'note2']);
});
