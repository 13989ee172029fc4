import { deleteReaction, saveReaction } from '../../firebase/reactions';
import { createWriteQueue } from '../storage/createWriteQueue';

/** A change is `{ conversationId, reaction, isAdded }`. */
export const reactionChangeQueue = createWriteQueue(
  'reactionChanges',
  (firebase, { conversationId, reaction, isAdded }) =>
    (isAdded ? saveReaction : deleteReaction)(firebase, conversationId, reaction),
);

export const isSameReaction = (first, second) =>
  first.userId === second.userId && first.emoji === second.emoji;

/** Returns one message's `reactions` after a change; the same list if it has the change already. */
export const applyReactionChange = (reactions, { reaction, isAdded }) => {
  const others = reactions.filter(other => !isSameReaction(reaction, other));
  const isPresent = others.length < reactions.length;
  if (isPresent === isAdded) {
    return reactions;
  }
  return isAdded ? [...others, reaction] : others;
};
