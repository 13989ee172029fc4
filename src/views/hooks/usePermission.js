import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../../AppContext';
import { selectIsForeground } from '../../redux/connection/connectionSlice';

/**
 * Returns the `status` of the permission `name`, null until it is known, and `request`, which
 * resolves to the new status. The status is read again on each return from Settings.
 */
const usePermission = name => {
  const { permissions } = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [status, setStatus] = useState(null);

  useEffect(() => {
    if (isForeground) {
      permissions.check(name).then(setStatus);
    }
  }, [isForeground, name, permissions]);

  const request = useCallback(async () => {
    const nextStatus = await permissions.request(name);
    setStatus(nextStatus);
    return nextStatus;
  }, [name, permissions]);

  return { status, request };
};

export default usePermission;
