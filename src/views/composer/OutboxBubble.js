const OutboxBubble = () => null;

export default OutboxBubble;
