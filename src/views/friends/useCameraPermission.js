import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../../AppContext';
import { selectIsForeground } from '../../redux/connection/connectionSlice';

/**
 * Asks for the camera on first use, and checks again when the app returns from Settings.
 * `status` is null until the first check has finished.
 */
const useCameraPermission = () => {
  const { permissions } = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [status, setStatus] = useState(null);
  const isStatusKnown = status !== null;

  const request = useCallback(
    async () => setStatus(await permissions.request('camera')),
    [permissions],
  );

  useEffect(() => {
    permissions
      .check('camera')
      .then(initialStatus => (initialStatus === 'notAsked' ? request() : setStatus(initialStatus)));
  }, [permissions, request]);

  useEffect(() => {
    if (isForeground && isStatusKnown) {
      permissions.check('camera').then(setStatus);
    }
  }, [isForeground, isStatusKnown, permissions]);

  return { status, request };
};

export default useCameraPermission;
