import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../AppContext';
import { getTextDirection } from '../../../text/bidi';
import { splitLinks } from '../../../text/splitLinks';
import Text from '../../components/Text';
import { useShowToast } from '../../components/ToastProvider';
import useLayoutDirection from '../../hooks/useLayoutDirection';
import useMessageAccessibility from './useMessageAccessibility';

/** The text of an opened message, in its own direction, with tappable links. */
const TextContent = ({ message, bubbleColors, footer, onLongPress }) => {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useShowToast();
  const { text } = message.content;
  const direction = getTextDirection(text, useLayoutDirection());
  const parts = useMemo(() => splitLinks(text), [text]);

  const openLink = url => links.openUrl(url).catch(() => showToast(t('conversation.linkFailed')));

  // A screen reader treats the bubble as one element, so it reaches the links through actions.
  const accessibilityProps = useMessageAccessibility(
    message,
    text,
    parts
      .filter(({ url }) => url)
      .map(part => ({
        name: `openLink${part.start}`,
        label: t('conversation.actions.openLink', { address: part.text }),
        onPress: () => openLink(part.url),
      })),
  );

  const renderPart = part =>
    part.url ? (
      <Text
        key={part.start}
        role="link"
        color={bubbleColors.accent}
        onPress={() => openLink(part.url)}
        onLongPress={onLongPress}
        style={[styles.link, { writingDirection: direction }]}>
        {part.text}
      </Text>
    ) : (
      part.text
    );

  return (
    <View {...accessibilityProps}>
      <Text color={bubbleColors.text} style={{ direction, writingDirection: direction }}>
        {parts.map(renderPart)}
      </Text>
      {footer}
    </View>
  );
};

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});

export default TextContent;
