import Text from '../components/Text';

const TEXT_PROPS_BY_TONE = {
  plain: { variant: 'secondary', color: 'onSurfaceVariant' },
  unread: { variant: 'secondary', color: 'onSurface' },
  accent: { variant: 'label', color: 'primary' },
  error: { variant: 'secondary', color: 'error' },
};

const PreviewText = ({ tone = 'plain', children }) => (
  <Text {...TEXT_PROPS_BY_TONE[tone]} numberOfLines={1} isUserText>
    {children}
  </Text>
);

export default PreviewText;
