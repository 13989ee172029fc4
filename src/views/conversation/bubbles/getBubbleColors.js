const createColors = (background, text, secondaryText = text, accent = text) => ({
  background,
  text,
  secondaryText,
  accent,
});

const LOCKED_OWN = createColors('primaryContainer', 'onPrimaryContainer', undefined, 'primary');
const LOCKED = createColors(
  'lockedBubble',
  'onLockedBubble',
  'onLockedBubbleVariant',
  'lockedRing',
);
const UNLOCKED_OWN = createColors('outgoingBubble', 'onOutgoingBubble');
const UNLOCKED = createColors('surface', 'onSurface', 'onSurfaceVariant', 'primary');

/** Returns the theme color names of a bubble: `background`, `text`, `secondaryText`, `accent`. */
export const getBubbleColors = ({ isOwn, isLocked }) => {
  if (isLocked) {
    return isOwn ? LOCKED_OWN : LOCKED;
  }
  return isOwn ? UNLOCKED_OWN : UNLOCKED;
};
