import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import useInterceptBack from '../hooks/useInterceptBack';
import DiscardDialog from './DiscardDialog';

/** Asks before the user goes back from a screen that `hasChanges`. */
const DiscardGuard = ({ hasChanges }) => {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  useInterceptBack(hasChanges, setPendingAction);

  return (
    <DiscardDialog
      isOpen={pendingAction !== null}
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
};

export default DiscardGuard;
