import { StyleSheet } from 'react-native';

import { MAX_GROUP_MEMBER_COUNT } from '../../../functions/shared/limits.js';
import Text from '../components/Text';

const MemberCounter = ({ memberCount, style }) => (
  <Text
    aria-live="polite"
    variant="label"
    color={memberCount >= MAX_GROUP_MEMBER_COUNT ? 'error' : 'onSurfaceVariant'}
    style={[styles.counter, style]}>
    {`${memberCount}/${MAX_GROUP_MEMBER_COUNT}`}
  </Text>
);

const styles = StyleSheet.create({
  counter: { fontVariant: ['tabular-nums'] },
});

export default MemberCounter;
