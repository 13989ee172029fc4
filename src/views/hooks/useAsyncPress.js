import { useRef, useState } from 'react';

import { useShowError } from '../components/ToastProvider';

/**
 * Wraps a press handler that may return a promise. Until the promise settles, `isPending` is true
 * and further presses are ignored. A rejection is shown to the user.
 */
const useAsyncPress = onPress => {
  const showError = useShowError();
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  const handlePress = async () => {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (!result?.then) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    await result.catch(showError);
    isPendingRef.current = false;
    setIsPending(false);
  };

  return { isPending, handlePress };
};

export default useAsyncPress;
