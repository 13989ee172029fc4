import {
  arrangeAccount,
  arrangeFriendship,
  arrangeGroup,
  arrangeProfile,
} from '../support/arrange.js';
import { signInAs } from '../support/clients.js';
import { readDocument } from '../support/readDocuments.js';
import { expect, test } from './support/fixtures.js';

const arrangeMiraWithFriends = async (...displayNames) => {
  const mira = await arrangeAccount({ displayName: 'Mira' });
  const friends = await Promise.all(
    displayNames.map(displayName => arrangeProfile({ displayName })),
  );
  await Promise.all(friends.map(friend => arrangeFriendship(mira, friend)));
  return [mira, ...friends];
};

const openGroupInfo = async page => {
  await page.getByRole('button', { name: 'Book club' }).click();
  await page.getByRole('button', { name: 'Book club, Group info' }).click();
};

test('Check 8: a 51st member is refused', async ({ openPhone }) => {
  const [mira, ana] = await arrangeMiraWithFriends('Ana');
  const members = await Promise.all(Array.from({ length: 49 }, () => arrangeProfile()));
  const conversationId = await arrangeGroup({ admin: mira, members, name: 'Book club' });
  const [{ page }, miraClient] = await Promise.all([openPhone({ user: mira }), signInAs(mira.uid)]);
  await openGroupInfo(page);
  await page.getByRole('button', { name: 'Add members' }).click();

  await page.getByRole('checkbox', { name: 'Ana' }).click();

  await expect(page.getByText('Group is full (50)')).toBeVisible();
  await expect(page.getByText('50/50').last()).toBeVisible();
  await expect(
    miraClient.callFunction('addMember', { conversationId, userId: ana.uid }),
  ).rejects.toMatchObject({ details: { reason: 'groupFull' } });
  expect((await readDocument(`conversations/${conversationId}`)).memberIds).toHaveLength(50);
});

test('a new group opens with its members', async ({ openPhone }) => {
  const [mira] = await arrangeMiraWithFriends('Ana', 'Yusuf');
  const { page } = await openPhone({ user: mira });
  await page.getByRole('button', { name: 'New chat' }).click();
  await page.getByRole('button', { name: 'New group' }).click();

  await page.getByLabel('Group name').fill('📚 Book club');
  await page.getByRole('checkbox', { name: 'Ana' }).click();
  await page.getByRole('checkbox', { name: 'Yusuf' }).click();
  await page.getByRole('button', { name: 'Create' }).click();

  await expect(page.getByRole('button', { name: 'Book club, Group info' })).toContainText(
    '3 members',
  );
});

test('an added member appears in Group Info', async ({ openPhone }) => {
  const [mira, ana] = await arrangeMiraWithFriends('Ana', 'Yusuf');
  await arrangeGroup({ admin: mira, members: [ana], name: 'Book club' });
  const { page } = await openPhone({ user: mira });
  await openGroupInfo(page);
  await page.getByRole('button', { name: 'Add members' }).click();

  await page.getByRole('checkbox', { name: 'Yusuf' }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Add members' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove Yusuf' })).toBeVisible();
});

test('leaving a group returns to Chats without it', async ({ openPhone }) => {
  const [mira, ana] = await arrangeMiraWithFriends('Ana');
  await arrangeGroup({ admin: mira, members: [ana], name: 'Book club' });
  const { page } = await openPhone({ user: mira });
  await openGroupInfo(page);

  await page.getByRole('button', { name: 'Leave group' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByRole('button', { name: 'New chat' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book club' })).toBeHidden();
});
