import { useConversationContext } from '../ConversationContext';
import Quote from '../Quote';

/** The quote at the top of a reply, which scrolls to the original. */
const MessageQuote = ({ message: { conversationId, replyToId }, ...quoteProps }) => {
  const { scrollToMessage } = useConversationContext();

  return (
    <Quote
      conversationId={conversationId}
      messageId={replyToId}
      onPress={() => scrollToMessage(replyToId)}
      {...quoteProps}
    />
  );
};

export default MessageQuote;
