import {
  arrangeAccount,
  arrangeFriendship,
  arrangeGroup,
  arrangeProfile,
} from '../../../test/support/arrange.js';
import { SEED_PROFILES } from '../../seed/accounts.js';
import { signInAs } from '../../../test/support/clients.js';
import { abortRequest, pressFirstButton, restartWithoutCache } from '../sceneSteps.js';

const GROUP_NAME = 'Cup final';
const LONG_GROUP_NAME = 'The Thursday night predictions league';

const arrangeMiraWithFriends = async friendCount => {
  const mira = await arrangeAccount(SEED_PROFILES[0]);
  const friends = await Promise.all(
    SEED_PROFILES.slice(1, friendCount + 1).map(profile => arrangeProfile(profile)),
  );
  await Promise.all(friends.map(friend => arrangeFriendship(mira, friend)));
  return { mira, friends };
};

const openNewGroup = async ({ openPhone, t }, friendCount = 6) => {
  const { mira } = await arrangeMiraWithFriends(friendCount);
  const { page } = await openPhone({ user: mira });
  await pressFirstButton(page, t('chats.newChat'));
  await pressFirstButton(page, t('chats.newGroup'));
  return page;
};

const fillNewGroup = async (context, name) => {
  const page = await openNewGroup(context);
  await page.getByLabel(context.t('groups.name.label')).fill(name);
  await page.getByRole('checkbox', { name: 'Ana' }).click();
  await page.getByRole('checkbox', { name: 'Léa' }).click();
  return page;
};

/** Mira has four friends, of whom `friendMemberCount` are members. */
const openGroupInfo = async (
  { openPhone, t },
  { name = GROUP_NAME, friendMemberCount = 2, otherMemberCount = 0, isAdmin = true } = {},
) => {
  const { mira, friends } = await arrangeMiraWithFriends(4);
  const otherMembers = await Promise.all(
    Array.from({ length: otherMemberCount }, (_, index) =>
      arrangeProfile(SEED_PROFILES[5 + (index % 6)]),
    ),
  );
  const users = [...friends.slice(0, friendMemberCount), ...otherMembers];
  const [admin, ...members] = isAdmin ? [mira, ...users] : [...users, mira];
  const conversationId = await arrangeGroup({ admin, members, name: `⚽ ${name}` });

  const phone = await openPhone({ user: mira });
  await pressFirstButton(phone.page, name);
  await pressFirstButton(phone.page, t('conversation.menu.groupInfo'));
  await phone.page.getByText('@ana_m').waitFor();
  return { ...phone, mira, conversationId };
};

const createInfoActionScene = (getButtonName, options) => async context => {
  const { page } = await openGroupInfo(context, options);
  await pressFirstButton(page, getButtonName(context.t));
  return page;
};

const createAddMembersScene = options => createInfoActionScene(t => t('groups.add.title'), options);

export const scenes = {
  create: context => fillNewGroup(context, `⚽ ${GROUP_NAME}`),
  createWithoutName: async context => {
    const page = await fillNewGroup(context, '');
    await pressFirstButton(page, context.t('groups.create.submit'));
    await page.getByText(context.t('errors.groupNameEmpty')).waitFor();
  },
  createNoMatches: async context => {
    const page = await openNewGroup(context);
    await page.getByLabel(context.t('groups.name.label')).waitFor();
    await page.getByRole('searchbox').last().fill('Zoë');
  },
  createDiscard: async context => {
    const page = await fillNewGroup(context, GROUP_NAME);
    await pressFirstButton(page, context.t('common.back'));
  },

  info: openGroupInfo,
  infoAsMember: context => openGroupInfo(context, { name: LONG_GROUP_NAME, isAdmin: false }),
  infoFull: context => openGroupInfo(context, { otherMemberCount: 47 }),
  infoUnavailable: async context => {
    const { page, mira, conversationId } = await openGroupInfo(context);
    const { callFunction } = await signInAs(mira.uid);
    await callFunction('leaveGroup', { conversationId });
    await page.getByText(context.t('groups.unavailable.title')).waitFor();
  },
  infoOffline: async context => (await openGroupInfo(context)).setOnline(false),
  rename: createInfoActionScene(t => t('groups.rename')),
  confirmLeave: createInfoActionScene(t => t('groups.leave.label')),
  confirmRemove: createInfoActionScene(t => t('groups.remove.label', { name: 'Ana' })),

  addMembers: createAddMembersScene(),
  addMembersLoadFailed: async context => {
    const phone = await openGroupInfo(context);
    await pressFirstButton(phone.page, context.t('common.back'));
    await pressFirstButton(phone.page, context.t('common.back'));
    await restartWithoutCache(phone, 'friendships', abortRequest);
    await pressFirstButton(phone.page, GROUP_NAME);
    await pressFirstButton(phone.page, context.t('conversation.menu.groupInfo'));
    await pressFirstButton(phone.page, context.t('groups.add.title'));
    await phone.page.getByText(context.t('common.loadFailed')).last().waitFor();
  },
  addMembersEmpty: createAddMembersScene({ friendMemberCount: 4 }),
  addMembersFull: async context => {
    const page = await createAddMembersScene({ otherMemberCount: 47 })(context);
    await page.getByRole('checkbox').first().click();
    await page.getByText(context.t('errors.groupFull')).waitFor();
  },
};
