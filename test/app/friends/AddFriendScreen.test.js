import { act, screen } from '@testing-library/react-native';

import { networkChanged } from '../../../src/redux/connection/connectionSlice';
import { SEARCH_DEBOUNCE_MS } from '../../../src/views/friends/useUserSearch';
import { ANA, createFriendship, MIRA, YUSUF } from '../support/exampleData';
import { advanceTime, createRefusingCaller, pressButton, typeInto } from '../support/interactions';
import { renderSocialScreen } from '../support/renderSocialScreen';

const searchFor = text => {
  typeInto('Search by username', text);
  return advanceTime(SEARCH_DEBOUNCE_MS);
};

const createCallerFinding = (...users) => jest.fn().mockResolvedValue({ users });

test('normalizes the typed username', async () => {
  const callFunction = createCallerFinding();
  await renderSocialScreen('AddFriend', { callFunction });

  await searchFor(' @Ana_M ');

  expect(callFunction).toHaveBeenCalledWith('searchUsers', { usernamePrefix: 'ana_m' });
});

test('searches once for consecutive keystrokes', async () => {
  const callFunction = createCallerFinding();
  await renderSocialScreen('AddFriend', { callFunction });

  typeInto('Search by username', 'a');
  typeInto('Search by username', 'an');
  await searchFor('ana');

  expect(callFunction).toHaveBeenCalledTimes(1);
});

test('ignores a response that arrives after a newer one', async () => {
  let resolveFirstSearch;
  const callFunction = createCallerFinding(YUSUF).mockReturnValueOnce(
    new Promise(resolve => {
      resolveFirstSearch = resolve;
    }),
  );
  await renderSocialScreen('AddFriend', { callFunction });
  await searchFor('ana');
  await searchFor('yus');

  await act(async () => resolveFirstSearch({ users: [ANA] }));

  expect(screen.getByText('Yusuf')).toBeOnTheScreen();
  expect(screen.queryByText('Ana')).not.toBeOnTheScreen();
});

test('keeps the matching results while a longer prefix loads', async () => {
  await renderSocialScreen('AddFriend', { callFunction: createCallerFinding(ANA) });
  await searchFor('a');

  typeInto('Search by username', 'an');

  expect(screen.getByText('Ana')).toBeOnTheScreen();
});

test('explains invalid characters without calling the server', async () => {
  const { callFunction } = await renderSocialScreen('AddFriend');

  await searchFor('Zoë!');

  expect(screen.getByText('That isn’t a username')).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalled();
});

test('names the username that has no results', async () => {
  await renderSocialScreen('AddFriend', { callFunction: createCallerFinding() });

  await searchFor('nobody');

  expect(screen.getByText(/No results for @nobody/)).toBeOnTheScreen();
});

test('retries a failed search', async () => {
  const callFunction = createRefusingCaller('unreachable');
  await renderSocialScreen('AddFriend', { callFunction });
  await searchFor('ana');
  callFunction.mockResolvedValue({ users: [ANA] });

  await pressButton('Try again');
  await advanceTime(SEARCH_DEBOUNCE_MS);

  expect(screen.getByText('Ana')).toBeOnTheScreen();
});

test('runs an offline search on reconnection', async () => {
  const callFunction = createCallerFinding(ANA);
  const { store } = await renderSocialScreen('AddFriend', { callFunction });
  act(() => store.dispatch(networkChanged(false)));
  await searchFor('ana');

  act(() => store.dispatch(networkChanged(true)));
  await advanceTime(SEARCH_DEBOUNCE_MS);

  expect(callFunction).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Ana')).toBeOnTheScreen();
});

test.each([
  ['Send request, Ana', []],
  ['Cancel request, Ana', [createFriendship(MIRA, ANA, 'pending')]],
  ['Accept, Ana', [createFriendship(ANA, MIRA, 'pending')]],
])('a result offers "%s" as the relationship requires', async (expectedName, friendships) => {
  await renderSocialScreen('AddFriend', { friendships, callFunction: createCallerFinding(ANA) });

  await searchFor('ana');

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('a request that crosses the other user’s opens the direct chat', async () => {
  const callFunction = createCallerFinding(ANA);
  await renderSocialScreen('AddFriend', { callFunction });
  await searchFor('ana');
  callFunction.mockResolvedValue({ state: 'accepted', conversationId: 'ana_mira' });

  await pressButton('Send request, Ana');

  expect(screen.getByText('Conversation ana_mira')).toBeOnTheScreen();
});
