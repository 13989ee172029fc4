import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET } from '../../assets/theme';
import { selectIsConversationMuted } from '../../redux/conversations/conversationSettingsSlice';
import { formatUsername } from '../../text/bidi';
import ActionSheet from '../components/ActionSheet';
import Avatar from '../components/Avatar';
import Header from '../components/Header';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import useConversationIdentity from '../hooks/useConversationIdentity';
import useLayoutDirection from '../hooks/useLayoutDirection';
import useMuteAction from '../hooks/useMuteAction';

const LINE_PROPS = {
  color: 'onHeader',
  numberOfLines: 1,
  isUserText: true,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

const ConversationHeader = ({ conversation, openSheet }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const direction = useLayoutDirection();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { name, avatar, otherUserId, otherProfile } = useConversationIdentity(conversation);
  const isMuted = useSelector(state => selectIsConversationMuted(state, conversation.id));
  const muteAction = useMuteAction(conversation.id);
  const isGroup = conversation.type === 'group';

  const subtitle = isGroup
    ? t('groups.memberCount', { count: conversation.memberIds.length })
    : otherProfile?.username && formatUsername(otherProfile.username, direction);

  const detailsAction = isGroup
    ? {
        icon: 'account-group-outline',
        label: t('conversation.menu.groupInfo'),
        onPress: () => navigation.navigate('GroupInfo', { conversationId: conversation.id }),
      }
    : {
        icon: 'account-outline',
        label: t('conversation.menu.viewProfile'),
        onPress: () => openSheet('profile', otherUserId),
      };

  const actions = [
    detailsAction,
    muteAction,
    otherProfile?.username && {
      icon: 'flag-outline',
      label: t('conversation.actions.report'),
      isDestructive: true,
      onPress: () => openSheet('reportUser', otherUserId),
    },
  ];

  return (
    <Header
      hasBackButton
      hasDivider
      action={{
        icon: 'dots-vertical',
        label: t('conversation.menu.label'),
        onPress: () => setIsMenuOpen(true),
      }}>
      <Touchable
        aria-label={t('conversation.headerLabel', { name, action: detailsAction.label })}
        onPress={detailsAction.onPress}
        style={styles.identity}>
        <Avatar size={40} {...avatar} />
        <View style={styles.lines}>
          <Text variant="rowTitle" {...LINE_PROPS}>
            {name}
          </Text>
          {subtitle && (
            <Text variant="caption" {...LINE_PROPS}>
              {subtitle}
            </Text>
          )}
        </View>
        {isMuted && <Icon name="bell-off" size={16} color="onHeader" />}
      </Touchable>
      <ActionSheet
        isOpen={isMenuOpen}
        title={name}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </Header>
  );
};

const styles = StyleSheet.create({
  identity: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flexShrink: 1 },
});

export default ConversationHeader;
