import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';

import useReducedMotion from '../hooks/useReducedMotion';
import Banner from './Banner';

const BANNER_DURATION_MS = 4000;
const BANNER_ANIMATION_MS = 240;

const isTargetOpen = (route, { conversationId }) =>
  conversationId
    ? route?.name === 'Conversation' && route.params.conversationId === conversationId
    : route?.name === 'Requests';

/**
 * Slides one banner in and out, unless its subject is on screen. It is mounted per banner because
 * an idle `NotifierRoot` leaves an unlabeled button for screen readers.
 */
const BannerPresenter = ({ notification: { title, body, data }, onPress, onDismiss }) => {
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const notifierRef = useRef(null);

  const present = useEffectEvent(() => {
    if (isTargetOpen(navigation.getCurrentRoute(), data)) {
      onDismiss();
      return;
    }
    AccessibilityInfo.announceForAccessibility(body);
    notifierRef.current.showNotification({
      title,
      description: body,
      Component: Banner,
      componentProps: { type: data.type },
      duration: BANNER_DURATION_MS,
      animationDuration: isMotionReduced ? 0 : BANNER_ANIMATION_MS,
      onPress,
      onHidden: onDismiss,
    });
  });

  useEffect(() => present(), []);

  return <NotifierRoot ref={notifierRef} omitGlobalMethodsHookup />;
};

export default BannerPresenter;
