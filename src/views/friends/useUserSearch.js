import { useEffect, useReducer, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { normalizeUsername } from '../../../functions/shared/normalize.js';
import { usernamePrefixSchema } from '../../../functions/shared/schemas/fields.js';
import { validateInput } from '../../../functions/shared/validateInput.js';
import { selectIsOnline } from '../../redux/connection/connectionSlice';
import { searchUsers } from '../../redux/friends/friendThunks';
import { storeProfiles } from '../../redux/profiles/profileThunks';

export const SEARCH_DEBOUNCE_MS = 250;

const EMPTY_RESPONSE = { usernamePrefix: null, users: [], error: null };

/**
 * Searches for `text` as it is typed. `status` is idle, invalid, offline, loading, failed or done.
 * While a search is loading, `userIds` has the previous results that still match.
 */
const useUserSearch = text => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [response, setResponse] = useState(EMPTY_RESPONSE);
  const [retryCount, incrementRetryCount] = useReducer(count => count + 1, 0);
  const { value: usernamePrefix } = validateInput(usernamePrefixSchema, text);

  useEffect(() => {
    if (!usernamePrefix || !isOnline) {
      return undefined;
    }
    let isStale = false;
    const timer = setTimeout(async () => {
      const result = await dispatch(searchUsers(usernamePrefix)).then(
        users => ({ users, error: null }),
        error => ({ users: [], error }),
      );
      if (!isStale) {
        dispatch(storeProfiles(result.users));
        setResponse({ usernamePrefix, ...result });
      }
    }, SEARCH_DEBOUNCE_MS);
    return () => {
      isStale = true;
      clearTimeout(timer);
    };
  }, [dispatch, isOnline, retryCount, usernamePrefix]);

  const getStatus = () => {
    if (!usernamePrefix) {
      return normalizeUsername(text) === '' ? 'idle' : 'invalid';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (response.usernamePrefix !== usernamePrefix) {
      return 'loading';
    }
    return response.error ? 'failed' : 'done';
  };

  const retry = () => {
    setResponse(EMPTY_RESPONSE);
    incrementRetryCount();
  };

  const userIds = response.users
    .filter(({ username }) => usernamePrefix && username.startsWith(usernamePrefix))
    .map(({ id }) => id);
  return { status: getStatus(), usernamePrefix, userIds, error: response.error, retry };
};

export default useUserSearch;
