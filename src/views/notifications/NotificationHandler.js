import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Portal } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../AppContext';
import { bannerDismissed, selectBanner } from '../../redux/notifications/notificationsSlice';
import { selectUserId } from '../../redux/session/sessionSlice';
import useOpenConversation from '../hooks/useOpenConversation';
import BannerPresenter from './BannerPresenter';

/** Shows in-app banners above any open sheet, and opens what a tapped banner or OS notification is about. */
const NotificationHandler = () => {
  const { pushService } = useServices();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openConversation = useOpenConversation();
  const userId = useSelector(selectUserId);
  const banner = useSelector(selectBanner);

  const openTarget = ({ recipientId, conversationId, messageId }) => {
    if (recipientId !== userId) {
      return;
    }
    if (conversationId) {
      openConversation(conversationId, messageId);
    } else {
      const requestsTab = { screen: 'Friends', params: { screen: 'Requests' } };
      navigation.navigate('Main', requestsTab, { pop: true });
    }
  };

  const handleOpen = useEffectEvent(openTarget);
  useEffect(() => pushService.onOpen(data => handleOpen(data)), [pushService]);

  return (
    banner && (
      <Portal>
        <BannerPresenter
          key={banner.id}
          notification={banner}
          onPress={() => openTarget(banner.data)}
          onDismiss={() => dispatch(bannerDismissed(banner.id))}
        />
      </Portal>
    )
  );
};

export default NotificationHandler;
