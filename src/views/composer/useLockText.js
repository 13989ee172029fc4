import { useTranslation } from 'react-i18next';

import { getDayDifference } from '../../time/calendar';
import { SECOND_MS } from '../../time/durations';
import { getUnlockAt } from '../../time/lockRange';
import useServerTime from '../hooks/useServerTime';
import useTimeFormatter from '../hooks/useTimeFormatter';

/** Returns "Locks for 1 h · until 19:42" for a duration, or "Unlocks today at 19:42". */
const useLockText = lock => {
  const { t } = useTranslation();
  const { formatDay, formatDuration, formatTime, formatUnlockTime } = useTimeFormatter();

  return useServerTime(nowMs => {
    const unlockAt = getUnlockAt(lock, nowMs);
    if ('unlockAt' in lock) {
      return formatUnlockTime(unlockAt, nowMs);
    }
    const dayKey = ['today', 'tomorrow'][getDayDifference(unlockAt, nowMs)] ?? 'weekday';
    return t(`composer.lock.until.${dayKey}`, {
      duration: formatDuration(lock.lockDurationSec * SECOND_MS),
      time: formatTime(unlockAt),
      weekday: formatDay(unlockAt, nowMs),
    });
  });
};

export default useLockText;
