import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../redux/connection/connectionSlice';
import { checkUsernameAvailability } from '../../redux/session/ownProfileThunks';

const DEBOUNCE_DELAY_MS = 350;

/**
 * Checks `username` on the server once typing pauses. `status` is checking, available, taken or
 * failed, and null without a `username`. `markTaken` records that saving it was refused.
 */
const useUsernameAvailability = username => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!username) {
      return undefined;
    }
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const status = await dispatch(checkUsernameAvailability(username)).then(
        isAvailable => (isAvailable ? 'available' : 'taken'),
        () => 'failed',
      );
      if (isCurrent) {
        setResult({ username, status });
      }
    }, DEBOUNCE_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, isOnline, username]);

  const checkStatus = result?.username === username ? result?.status : 'checking';
  return {
    status: username ? checkStatus : null,
    markTaken: () => setResult({ username, status: 'taken' }),
  };
};

export default useUsernameAvailability;
