import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { createAppContext } from '../../../src/createAppContext';
import { storeProfiles } from '../../../src/redux/profiles/profileThunks';
import { authUserChanged } from '../../../src/redux/session/sessionSlice';
import { SYNCED_SLICES } from '../../../src/redux/sync/syncedSlices';
import { ANA, MIRA, YUSUF } from './exampleData';

/**
 * An app context with the real store, fake device services and a mock `callFunction`, signed in as
 * `user`. `collections` holds the documents of the synced slices, by slice name. No task is running.
 */
export const createTestContext = ({
  user = MIRA,
  profiles = [MIRA, ANA, YUSUF],
  services = createFakeServices(),
  callFunction = jest.fn(async () => ({})),
  ...collections
} = {}) => {
  const context = createAppContext(services, { callFunction });
  const { dispatch } = context.store;

  dispatch(authUserChanged(user && { id: user.id, email: null, isAnonymous: user.isGuest }));
  dispatch(storeProfiles(profiles));
  SYNCED_SLICES.forEach(({ name, actions }) =>
    dispatch(actions.documentsReceived(collections[name] ?? [])),
  );
  return context;
};
