import BubbleFooter from './BubbleFooter';
import useMessageStatus from './useMessageStatus';

const MessageFooter = ({ message, ...props }) => {
  const { text, icon } = useMessageStatus(message);
  return <BubbleFooter text={text} icon={icon} {...props} />;
};

export default MessageFooter;
