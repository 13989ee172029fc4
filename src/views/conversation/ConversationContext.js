import { createContext, useContext } from 'react';

export const ConversationContext = createContext(null);

/**
 * Returns what every row of the open conversation shares: `isGroup`, `isReadOnly`, `revealQueue`,
 * `openSheet(name, id)`, `replyTo(message)` and `scrollToMessage(messageId)`.
 */
export const useConversationContext = () => useContext(ConversationContext);
