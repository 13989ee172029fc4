import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getStartOfDay } from '../../time/calendar';
import { DAY_MS } from '../../time/durations';
import Bubble from '../conversation/bubbles/Bubble';
import LockedContent from '../conversation/bubbles/LockedContent';
import useServerTime from '../hooks/useServerTime';

/** An illustration of a locked message, which counts down to the next midnight. */
const SampleMessage = () => {
  const { t } = useTranslation();
  const unlockAt = useServerTime(nowMs => getStartOfDay(nowMs, 1));

  return (
    <Bubble
      isLocked
      accessible
      role="img"
      aria-label={t('onboarding.sample.description')}
      style={styles.bubble}>
      <LockedContent
        kind="voice"
        createdAt={unlockAt - DAY_MS}
        unlockAt={unlockAt}
        title={t('onboarding.sample.title')}
        caption={t('onboarding.sample.unlockTime')}
      />
    </Bubble>
  );
};

const styles = StyleSheet.create({
  bubble: { paddingBottom: 12, transform: [{ rotate: '-3deg' }] },
});

export default SampleMessage;
