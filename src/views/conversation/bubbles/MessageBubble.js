import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsMessageOpened } from '../../../redux/messages/messageSelectors';
import useMemberName from '../useMemberName';
import CoveredBubble from './CoveredBubble';
import CrossFade from './CrossFade';
import OpenedBubble from './OpenedBubble';
import useReveal from './useReveal';

/** Shows the cover of a message until its reveal has played, and its content afterwards. */
const MessageBubble = ({ message, frame, hasSenderName, isShown, onLongPress }) => {
  const { t } = useTranslation();
  const name = useMemberName(message.senderId);
  const title = t(`conversation.${frame.isOwn ? 'ownTitle' : 'title'}.${message.kind}`, { name });
  const isOpened = useSelector(state => selectIsMessageOpened(state, message));
  const { isFading, unlockProgress, fadeProgress } = useReveal(message, { title, isShown });
  const bubbleProps = { message, frame, onLongPress };

  return (
    <CrossFade
      isFading={isFading}
      progress={fadeProgress}
      isAlignedToEnd={frame.isOwn}
      content={
        (isOpened || isFading) && <OpenedBubble hasSenderName={hasSenderName} {...bubbleProps} />
      }
      cover={
        (!isOpened || isFading) && (
          <CoveredBubble
            title={title}
            isShown={isShown}
            unlockProgress={unlockProgress}
            {...bubbleProps}
          />
        )
      }
    />
  );
};

export default MessageBubble;
