import {
  arrangeAccount,
  arrangeBlock,
  arrangeFriendRequest,
  arrangeFriendship,
  arrangeProfile,
} from '../../../test/support/arrange.js';
import { SEED_PROFILES } from '../../seed/accounts.js';
import {
  abortRequest,
  ignoreRequest,
  pressFirstButton,
  restartWithoutCache,
} from '../sceneSteps.js';

const LONG_PROFILE = {
  username: 'maximiliana_wolfgang',
  displayName: 'Maximiliana Wolfeschlegelsteinhausen III',
  emoji: '🦄',
};

const arrangeMira = () => arrangeAccount(SEED_PROFILES[0]);

const arrangeSeedProfile = username =>
  arrangeProfile(SEED_PROFILES.find(profile => profile.username === username));

const arrangeMiraWithContacts = async () => {
  const mira = await arrangeMira();
  const arrangeEach = (usernames, arrangeRelationship) =>
    usernames.map(async username => arrangeRelationship(await arrangeSeedProfile(username)));
  await Promise.all([
    ...arrangeEach(['ana_m', 'lea', 'yusuf', 'tomas'], user => arrangeFriendship(mira, user)),
    ...arrangeEach(['noor', 'kenji_88'], user => arrangeFriendRequest(user, mira)),
    ...arrangeEach(['cam', 'tove'], user => arrangeFriendRequest(mira, user)),
    ...arrangeEach(['priya'], user => arrangeBlock(mira, user)),
    arrangeFriendRequest(await arrangeProfile(LONG_PROFILE), mira),
  ]);
  return mira;
};

const openFriends = async ({ openPhone, t }, user, options) => {
  const phone = await openPhone({ user, ...options });
  await phone.page
    .getByRole('tab', { name: t('common.tabs.friends') })
    .first()
    .click();
  return phone;
};

const createTabScene = (arrangeUser, tabKey, getExpectedText) => async context => {
  const { page } = await openFriends(context, await arrangeUser());
  await page
    .getByRole('tab', { name: context.t(tabKey) })
    .first()
    .click();
  await page.getByText(getExpectedText(context.t)).waitFor();
  return page;
};

const createUncachedListScene =
  handleFirestoreRequest =>
  async ({ openPhone, t }) => {
    const phone = await openPhone({ user: await arrangeMira() });
    await phone.page.getByText(t('chats.empty.title')).waitFor();
    await restartWithoutCache(phone, 'friendships', handleFirestoreRequest);
    await phone.page.getByRole('tab', { name: t('common.tabs.friends') }).click();
    return phone.page;
  };

const openAddFriend = async (context, user, options) => {
  const phone = await openFriends(context, user, options);
  await pressFirstButton(phone.page, context.t('friends.addFriend'));
  return phone;
};

const createSearchScene = (text, expectedKey, prepare) => async context => {
  const phone = await openAddFriend(context, await arrangeMira());
  await prepare?.(phone);
  await phone.page.getByRole('searchbox').fill(text);
  await phone.page.getByText(context.t(expectedKey), { exact: true }).waitFor();
};

const showFriendList = createTabScene(
  arrangeMiraWithContacts,
  'common.tabs.friends',
  () => '@yusuf',
);

const openFriendProfile = async context => {
  const page = await showFriendList(context);
  await page.getByText('@ana_m').click();
  await page.getByText(context.t('friends.profile.status.friend')).waitFor();
  return page;
};

const createProfileActionScene = actionName => async context => {
  const page = await openFriendProfile(context);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: context.t(`friends.actions.${actionName}`), exact: true })
    .click();
  await page.getByRole('dialog', { name: 'Ana' }).waitFor();
  return page;
};

const openScanner = async (context, camera = 'granted') => {
  const user = await arrangeMira();
  const phone = await openAddFriend(context, user, { permissions: { camera } });
  await pressFirstButton(phone.page, context.t('friends.scan.title'));
  return { ...phone, user };
};

const createCameraScene = (status, expectedKey) => async context => {
  const { page } = await openScanner(context, status);
  await page.getByText(context.t(expectedKey)).waitFor();
};

const createScanScene = (arrangeCode, expectedKey) => async context => {
  const phone = await openScanner(context);
  await phone.scanQrCode(await arrangeCode(phone));
  await phone.page.getByText(context.t(expectedKey)).waitFor();
};

const getCode = ({ uid }) => `tillthen://user/${uid}`;

const createMyQrScene = profile => async context => {
  const { page } = await openAddFriend(context, await arrangeAccount(profile));
  await pressFirstButton(page, context.t('friends.myQr.title'));
  await page.getByText(context.t('friends.myQr.hint')).waitFor();
};

export const scenes = {
  list: showFriendList,
  listEmpty: createTabScene(arrangeMira, 'common.tabs.friends', t => t('friends.list.emptyTitle')),
  listLoading: createUncachedListScene(ignoreRequest),
  listLoadFailed: async context => {
    const page = await createUncachedListScene(abortRequest)(context);
    await page.getByText(context.t('common.loadFailed')).waitFor();
  },
  listOffline: async context => {
    const phone = await openFriends(context, await arrangeMiraWithContacts());
    await phone.page.getByText('@yusuf').waitFor();
    await phone.setOnline(false);
  },
  requests: createTabScene(arrangeMiraWithContacts, 'friends.requests.title', () => '@noor'),
  requestsEmpty: createTabScene(arrangeMira, 'friends.requests.title', t =>
    t('friends.requests.emptyTitle'),
  ),
  blocked: createTabScene(arrangeMiraWithContacts, 'friends.blocked.title', () => '@priya'),
  blockedEmpty: createTabScene(arrangeMira, 'friends.blocked.title', t =>
    t('friends.blocked.emptyTitle'),
  ),

  searchIdle: createSearchScene('', 'friends.search.idle.title'),
  searchInvalid: createSearchScene('Zoë!', 'friends.search.invalid.title'),
  searchEmpty: createSearchScene('nobody_here', 'friends.search.done.title'),
  searchLoading: createSearchScene('to', 'friends.search.results', ({ page }) =>
    page.route('**/searchUsers', ignoreRequest),
  ),
  searchError: createSearchScene('to', 'common.loadFailed', ({ page }) =>
    page.route('**/searchUsers', abortRequest),
  ),
  searchOffline: createSearchScene('to', 'friends.search.offline.title', phone =>
    phone.setOnline(false),
  ),
  searchResults: async context => {
    const mira = await arrangeMira();
    const prefix = `to${mira.uid.slice(0, 3).toLowerCase()}`;
    const [friend, , addressee] = await Promise.all(
      SEED_PROFILES.filter(({ username }) => username.startsWith('to')).map(profile =>
        arrangeProfile({ ...profile, username: profile.username.replace('to', prefix) }),
      ),
    );
    await Promise.all([arrangeFriendship(mira, friend), arrangeFriendRequest(mira, addressee)]);
    const { page } = await openAddFriend(context, mira);
    await page.getByRole('searchbox').fill(`@${prefix}`);
    await page.getByText('Toni').waitFor();
  },

  profile: openFriendProfile,
  profileBlocked: async context => {
    const page = await scenes.blocked(context);
    await page.getByText('@priya').click();
    await page.getByText(context.t('friends.profile.status.blocked')).waitFor();
  },
  confirmUnfriend: createProfileActionScene('unfriend'),
  confirmBlock: createProfileActionScene('block'),
  report: async context => {
    const page = await createProfileActionScene('report')(context);
    await page.getByRole('radio').first().click();
  },

  myQr: createMyQrScene(SEED_PROFILES[0]),
  myQrLongName: createMyQrScene(LONG_PROFILE),

  scan: createCameraScene('granted', 'friends.scan.hint'),
  scanDenied: createCameraScene('denied', 'friends.scan.denied.title'),
  scanBlocked: createCameraScene('blocked', 'friends.scan.blocked.title'),
  scanNoCamera: createCameraScene('unavailable', 'friends.scan.unavailable.title'),
  scanFailed: async context => {
    const phone = await openScanner(context);
    await phone.page.getByText(context.t('friends.scan.hint')).waitFor();
    await phone.evaluate(({ QrScanner }) => QrScanner.fail('cameraUnavailable'));
    await phone.page.getByText(context.t('friends.scan.failed.title')).waitFor();
  },
  scanStranger: createScanScene(
    async () => getCode(await arrangeSeedProfile('noor')),
    'friends.profile.status.none',
  ),
  scanForeignCode: createScanScene(() => 'https://example.com', 'errors.profileLinkForeign'),
  scanOwnCode: createScanScene(({ user }) => getCode(user), 'friends.profile.status.self_link'),
  scanDeletedUser: createScanScene(
    () => getCode({ uid: 'deleted' }),
    'friends.profile.status.deleted',
  ),
  scanRequester: createScanScene(async ({ user }) => {
    const requester = await arrangeProfile(LONG_PROFILE);
    await arrangeFriendRequest(requester, user);
    return getCode(requester);
  }, 'friends.profile.status.incomingRequest'),
  scanOffline: createScanScene(async phone => {
    await phone.setOnline(false);
    return getCode({ uid: 'unknown' });
  }, 'friends.profile.offline'),
};
