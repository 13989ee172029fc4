const LOCKED = {
  background: 'lockedBubble',
  text: 'onLockedBubble',
  secondaryText: 'onLockedBubbleVariant',
  accent: 'lockedRing',
  quote: { accent: 'lockedRing', tint: 'onLockedBubble', tintOpacity: 0.08 },
};

const LOCKED_OWN = {
  background: 'primaryContainer',
  text: 'onPrimaryContainer',
  secondaryText: 'onPrimaryContainer',
  accent: 'primary',
  quote: { accent: 'onPrimaryContainer', tint: 'background', tintOpacity: 0.6 },
};

const UNLOCKED = {
  background: 'surface',
  text: 'onSurface',
  secondaryText: 'onSurfaceVariant',
  accent: 'primary',
  quote: { accent: 'primary', tint: 'background', tintOpacity: 1 },
};

const UNLOCKED_OWN = {
  background: 'outgoingBubble',
  text: 'onOutgoingBubble',
  secondaryText: 'onOutgoingBubble',
  accent: 'onOutgoingBubble',
  quote: { accent: 'onOutgoingBubble', tint: 'lockedBubble', tintOpacity: 0.24 },
};

/** Returns the theme color names of a bubble and of the quote in it. */
export const getBubbleColors = ({ isOwn, isLocked }) => {
  if (isLocked) {
    return isOwn ? LOCKED_OWN : LOCKED;
  }
  return isOwn ? UNLOCKED_OWN : UNLOCKED;
};
