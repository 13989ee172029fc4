import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../../AppContext';
import { prefetchMedia } from '../../../redux/media/mediaThunks';
import { selectPendingReceipt } from '../../../redux/receipts/pendingReceiptsSlice';
import { markMessageRevealed } from '../../../redux/receipts/receiptThunks';
import useReducedMotion from '../../hooks/useReducedMotion';
import { useConversationContext } from '../ConversationContext';
import { LOCK_OPENING_PROGRESS } from './RevealRing';

const UNLOCK_DURATION_MS = 600;
const RING_DURATION_MS = UNLOCK_DURATION_MS * LOCK_OPENING_PROGRESS;
export const FADE_DURATION_MS = 300;

const animate = (value, toValue, duration) =>
  Animated.timing(value, { toValue, duration, easing: Easing.linear, useNativeDriver: true });

/**
 * Plays the reveal of a message once it has content and is shown: `unlockProgress` runs from 0 to
 * 1 on the cover, and then `fadeProgress` does while `isFading`. An interrupted unlock restarts.
 */
const useReveal = (message, { title, isShown }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { revealQueue } = useConversationContext();
  const isMotionReduced = useReducedMotion();
  const [unlockProgress] = useState(() => new Animated.Value(0));
  const [fadeProgress] = useState(() => new Animated.Value(0));
  const [isFading, setIsFading] = useState(false);
  const hasReceipt = useSelector(state => Boolean(selectPendingReceipt(state, message.id)));
  const canUnlock = hasReceipt && message.content !== null && isShown && !isFading;

  const startFade = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility(t('conversation.unlockedAnnouncement', { title }));
    setIsFading(true);
  });

  useEffect(() => {
    if (!canUnlock) {
      return undefined;
    }
    const completeRing = animate(unlockProgress, LOCK_OPENING_PROGRESS, RING_DURATION_MS);
    const openLock = animate(unlockProgress, 1, UNLOCK_DURATION_MS - RING_DURATION_MS);
    const play = (animation, onEnd) =>
      isMotionReduced ? onEnd() : animation.start(({ finished }) => finished && onEnd());

    if (message.kind !== 'text') {
      dispatch(prefetchMedia(message));
    }
    unlockProgress.setValue(0);
    const cancel = revealQueue.enqueue(message, () =>
      play(completeRing, () => {
        haptics.trigger('success');
        play(openLock, () => startFade());
      }),
    );
    return () => {
      cancel();
      unlockProgress.stopAnimation();
    };
  }, [canUnlock, dispatch, haptics, isMotionReduced, message, revealQueue, unlockProgress]);

  useEffect(() => {
    if (!isFading) {
      return undefined;
    }
    dispatch(markMessageRevealed(message.id));
    const fade = animate(fadeProgress, 1, FADE_DURATION_MS);
    fade.start(({ finished }) => finished && setIsFading(false));
    return () => fade.stop();
  }, [dispatch, fadeProgress, isFading, message.id]);

  return { isFading, unlockProgress, fadeProgress };
};

export default useReveal;
