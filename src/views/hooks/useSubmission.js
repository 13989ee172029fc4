import { useRef, useState } from 'react';

/**
 * Runs a form's request, from its button or from the keyboard. Until `sendRequest` settles,
 * `submit` ignores further calls. A rejection is kept in `error`, for the form to show in place.
 */
const useSubmission = sendRequest => {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  const isPendingRef = useRef(false);

  const submit = async (...requestArguments) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    await sendRequest(...requestArguments).catch(setError);
    isPendingRef.current = false;
    setIsPending(false);
  };

  return { submit, isPending, error, clearError: () => setError(null) };
};

export default useSubmission;
