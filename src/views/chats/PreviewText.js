import { useWindowDimensions } from 'react-native';

import Text from '../components/Text';

const TEXT_PROPS_BY_TONE = {
  plain: { variant: 'secondary', color: 'onSurfaceVariant' },
  unread: { variant: 'secondary', color: 'onSurface' },
  accent: { variant: 'label', color: 'primary' },
  error: { variant: 'secondary', color: 'error' },
};

const LARGE_FONT_SCALE = 1.3;

const PreviewText = ({ tone = 'plain', children }) => {
  const lineCount = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? 2 : 1;

  return (
    <Text {...TEXT_PROPS_BY_TONE[tone]} numberOfLines={lineCount} isUserText>
      {children}
    </Text>
  );
};

export default PreviewText;
