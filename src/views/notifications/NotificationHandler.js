import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import { useSelector } from 'react-redux';

import { useServices } from '../../AppContext';
import { selectBanner } from '../../redux/notifications/notificationsSlice';
import { selectUserId } from '../../redux/session/sessionSlice';
import useOpenConversation from '../hooks/useOpenConversation';
import useReducedMotion from '../hooks/useReducedMotion';
import Banner from './Banner';

const BANNER_DURATION_MS = 4000;
const BANNER_ANIMATION_MS = 240;

const isTargetOpen = (route, { conversationId }) =>
  conversationId
    ? route?.name === 'Conversation' && route.params.conversationId === conversationId
    : route?.name === 'Requests';

/** Shows in-app banners, and opens what a tapped banner or OS notification is about. */
const NotificationHandler = () => {
  const { pushService } = useServices();
  const navigation = useNavigation();
  const openConversation = useOpenConversation();
  const isMotionReduced = useReducedMotion();
  const userId = useSelector(selectUserId);
  const banner = useSelector(selectBanner);
  const notifierRef = useRef(null);

  const openTarget = ({ recipientId, conversationId, messageId }) => {
    if (recipientId !== userId) {
      return;
    }
    if (conversationId) {
      openConversation(conversationId, messageId);
    } else {
      navigation.navigate(
        'Main',
        { screen: 'Friends', params: { screen: 'Requests' } },
        { pop: true },
      );
    }
  };

  const handleOpen = useEffectEvent(openTarget);

  const showBanner = useEffectEvent(({ title, body, data }) => {
    if (isTargetOpen(navigation.getCurrentRoute(), data)) {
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
      onPress: () => openTarget(data),
    });
  });

  useEffect(() => pushService.onOpen(data => handleOpen(data)), [pushService]);

  useEffect(() => {
    if (banner) {
      showBanner(banner);
    }
  }, [banner]);

  return <NotifierRoot ref={notifierRef} omitGlobalMethodsHookup />;
};

export default NotificationHandler;
