import { useSelector } from 'react-redux';

import { selectUnlockTimes } from '../../redux/chatList/chatListSelectors';
import useHasTimePassed from '../hooks/useHasTimePassed';
import useServerTime from '../hooks/useServerTime';

/**
 * Returns the time of the latest unlock that has passed. The list uses it in place of the current
 * time, so that it renders again at each unlock and not on each tick.
 */
const useLatestUnlockTime = () => {
  const unlockTimes = useSelector(selectUnlockTimes);
  const passedCount = useServerTime(nowMs => unlockTimes.filter(time => time <= nowMs).length);
  useHasTimePassed(unlockTimes[passedCount] ?? Infinity);
  return unlockTimes[passedCount - 1] ?? 0;
};

export default useLatestUnlockTime;
