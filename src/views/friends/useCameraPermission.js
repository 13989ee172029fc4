import { useEffect, useRef } from 'react';

import usePermission from '../hooks/usePermission';

/** Like `usePermission`, and it asks by itself the first time that the camera is needed. */
const useCameraPermission = () => {
  const { status, request } = usePermission('camera');
  const hasRequested = useRef(false);

  useEffect(() => {
    if (status === 'notAsked' && !hasRequested.current) {
      hasRequested.current = true;
      request();
    }
  }, [request, status]);

  return { status, request };
};

export default useCameraPermission;
