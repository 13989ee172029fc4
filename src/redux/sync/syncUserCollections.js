import { subscribeToUserCollection } from '../../firebase/userCollections';
import { selectUserId } from '../session/sessionSlice';
import { combineStopFunctions } from '../startTasks';
import { SYNCED_SLICES } from './syncedSlices';

export const syncUserCollections =
  () =>
  (dispatch, getState, { firebase }) =>
    combineStopFunctions(
      SYNCED_SLICES.map(({ name, actions }) =>
        subscribeToUserCollection(firebase, name, selectUserId(getState()), {
          onData: documents => dispatch(actions.documentsReceived(documents)),
          onError: ({ reason }) => dispatch(actions.listenerFailed({ reason })),
        }),
      ),
    );
