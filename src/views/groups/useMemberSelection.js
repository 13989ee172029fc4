import { useState } from 'react';

import { ERROR_REASONS } from '../../../functions/shared/errorReasons.js';
import { MAX_GROUP_MEMBER_COUNT } from '../../../functions/shared/limits.js';
import { useServices } from '../../AppContext';
import { useShowError } from '../components/ToastProvider';

/**
 * The selection among `candidateIds` for a group that already has `existingMemberCount` members.
 * A user who stops being a candidate also leaves the selection.
 */
const useMemberSelection = (candidateIds, existingMemberCount) => {
  const { haptics } = useServices();
  const showError = useShowError();
  const [checkedIds, setCheckedIds] = useState([]);
  const selectedIds = checkedIds.filter(userId => candidateIds.includes(userId));
  const memberCount = existingMemberCount + selectedIds.length;

  const toggleUser = userId => {
    haptics.trigger('selection');
    if (selectedIds.includes(userId)) {
      setCheckedIds(selectedIds.filter(selectedId => selectedId !== userId));
    } else if (memberCount < MAX_GROUP_MEMBER_COUNT) {
      setCheckedIds([...selectedIds, userId]);
    } else {
      showError({ reason: ERROR_REASONS.groupFull });
    }
  };

  return { candidateIds, selectedIds, memberCount, toggleUser };
};

export default useMemberSelection;
