import { useDispatch } from 'react-redux';

import { reconnect } from '../../redux/connection/connectionThunks';
import ErrorState from './ErrorState';
import SkeletonList from './SkeletonList';

/** Renders `children` once a synced collection has data, and its loading or error state before. */
const SyncedContent = ({ collection: { isLoaded, error }, children }) => {
  const dispatch = useDispatch();

  if (isLoaded) {
    return children;
  }
  return error ? (
    <ErrorState error={error} onRetry={() => dispatch(reconnect())} />
  ) : (
    <SkeletonList />
  );
};

export default SyncedContent;
