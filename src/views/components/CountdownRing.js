import useServerTime from '../hooks/useServerTime';
import Icon from './Icon';
import ProgressRing from './ProgressRing';

export const ICON_BY_MESSAGE_KIND = { text: 'text', image: 'image', voice: 'microphone' };

const PROGRESS_STEP_COUNT = 300;

/** A ring that fills from `createdAt` to `unlockAt`, around the icon of the message's `kind`. */
const CountdownRing = ({ kind, createdAt, unlockAt, size = 52, color = 'lockedRing' }) => {
  const stepIndex = useServerTime(nowMs =>
    Math.floor(Math.min((nowMs - createdAt) / (unlockAt - createdAt), 1) * PROGRESS_STEP_COUNT),
  );

  return (
    <ProgressRing
      progress={stepIndex / PROGRESS_STEP_COUNT}
      size={size}
      strokeWidth={size / 14}
      color={color}>
      <Icon name={ICON_BY_MESSAGE_KIND[kind]} size={Math.round(size * 0.42)} color={color} />
    </ProgressRing>
  );
};

export default CountdownRing;
