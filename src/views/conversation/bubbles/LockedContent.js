import { Animated } from 'react-native';

import { SECOND_MS } from '../../../time/durations';
import CountdownRing from '../../components/CountdownRing';
import useHasTimePassed from '../../hooks/useHasTimePassed';
import usePulse from '../../hooks/usePulse';
import useServerTime from '../../hooks/useServerTime';
import useTimeFormatter from '../../hooks/useTimeFormatter';
import CoverLayout, { COVER_RING_SIZE, CoverHeadline } from './CoverLayout';
import { getBubbleColors } from './getBubbleColors';

const PULSE_LEAD_MS = 10 * SECOND_MS;

const Countdown = ({ unlockAt, color }) => {
  const { formatCountdown } = useTimeFormatter();
  const text = useServerTime(nowMs => formatCountdown(unlockAt - nowMs));

  return (
    <CoverHeadline role="timer" color={color}>
      {text}
    </CoverHeadline>
  );
};

const Pulse = ({ startAt, children }) => {
  const isActive = useHasTimePassed(startAt);
  const scale = usePulse({ restValue: 1, peakValue: 1.1, periodMs: SECOND_MS, isActive });
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
};

/** The ring, countdown and unlock time of a locked `Bubble`. `caption` replaces the unlock time. */
const LockedContent = ({ kind, createdAt, unlockAt, isOwn, title, caption }) => {
  const { formatUnlockTime } = useTimeFormatter();
  const { text, accent } = getBubbleColors({ isOwn, isLocked: true });
  const captionText = useServerTime(nowMs => caption ?? formatUnlockTime(unlockAt, nowMs));

  const ring = (
    <Pulse startAt={unlockAt - PULSE_LEAD_MS}>
      <CountdownRing
        kind={kind}
        createdAt={createdAt}
        unlockAt={unlockAt}
        size={COVER_RING_SIZE}
        color={accent}
      />
    </Pulse>
  );

  return (
    <CoverLayout isOwn={isOwn} ring={ring} title={title} caption={captionText}>
      <Countdown unlockAt={unlockAt} color={text} />
    </CoverLayout>
  );
};

export default LockedContent;
