import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore';
import { storeSignInCode } from '../../../functions/accounts/signInCodes.js';
import { verifySignInCode } from '../../../functions/accounts/verifySignInCode.js';
import { adminAuth } from '../../support/admin.js';
import { arrangeDevice } from '../../support/arrange.js';
import { createClient, createUser } from '../../support/clients.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { readCollection, readDocument } from '../../support/readDocuments.js';
import { createEmail, requestCode, verifyCode } from './support/signInCodes.js';

const PASSWORD = 'earlier password';

const proveEmail = async (client, email) =>
  verifyCode(client, email, await requestCode(client, email));

const signInByCode = async (client, email) => {
  const { customToken, isExistingAccount } = await proveEmail(client, email);
  const { user } = await signInWithCustomToken(client.auth, customToken);
  return { uid: user.uid, isExistingAccount };
};

describe('a new address', () => {
  test("keeps a guest's uid", async () => {
    const guest = await createUser();

    expect(await signInByCode(guest, createEmail())).toEqual({
      uid: guest.uid,
      isExistingAccount: false,
    });
  });

  test('ends the guest status', async () => {
    const guest = await createUser();

    await signInByCode(guest, createEmail());

    expect(await readDocument(`users/${guest.uid}`)).toMatchObject({ isGuest: false });
  });

  test('creates a verified account for a signed-out caller', async () => {
    const email = createEmail();

    const { uid } = await signInByCode(createClient(), email);

    expect(await adminAuth.getUser(uid)).toMatchObject({ email, emailVerified: true });
  });

  test('does not replace the address of a signed-in account', async () => {
    const user = await createUser();
    const email = createEmail();
    await signInByCode(user, email);

    await proveEmail(user, createEmail());

    expect(await adminAuth.getUser(user.uid)).toMatchObject({ email });
  });
});

describe('a verified address', () => {
  let account;

  beforeEach(async () => {
    account = await adminAuth.createUser({
      email: createEmail(),
      emailVerified: true,
      password: PASSWORD,
    });
  });

  test('tells a guest that the token is for another account', async () => {
    const guest = await createUser();

    expect(await signInByCode(guest, account.email)).toEqual({
      uid: account.uid,
      isExistingAccount: true,
    });
  });

  test("leaves the guest's data untouched", async () => {
    const guest = await createUser();
    const expectedProfile = await readDocument(`users/${guest.uid}`);

    await proveEmail(guest, account.email);

    expect(await readDocument(`users/${guest.uid}`)).toEqual(expectedProfile);
  });

  test('keeps its password', async () => {
    await signInByCode(createClient(), account.email);

    const { user } = await signInWithEmailAndPassword(createClient().auth, account.email, PASSWORD);

    expect(user.uid).toBe(account.uid);
  });
});

describe('an address that another uid registered without verifying it', () => {
  const email = createEmail();
  const earlierClient = createClient();
  const ownerClient = createClient();
  let uid;

  const readPreferences = client =>
    getDoc(doc(client.firestore, `users/${uid}/settings/preferences`));

  beforeAll(async () => {
    ({ uid } = (await createUserWithEmailAndPassword(earlierClient.auth, email, PASSWORD)).user);
    await arrangeDevice({ uid });
    await signInByCode(ownerClient, email);
  });

  test('rejects the earlier password', () =>
    expect(signInWithEmailAndPassword(createClient().auth, email, PASSWORD)).rejects.toMatchObject({
      code: 'auth/wrong-password',
    }));

  test('refuses callables from the earlier session', () =>
    expectRefusal(earlierClient.callFunction('syncAccountStatus'), 'sessionRevoked'));

  test('denies Firestore reads from the earlier session', () =>
    expect(readPreferences(earlierClient)).rejects.toMatchObject({ code: 'permission-denied' }));

  test("removes the earlier session's push token", async () => {
    expect(await readCollection(`users/${uid}/devices`)).toEqual([]);
  });

  test('accepts callables from the new session', async () => {
    expect(await ownerClient.callFunction('syncAccountStatus')).toMatchObject({ isGuest: false });
  });

  test('allows Firestore reads from the new session', () =>
    expect(readPreferences(ownerClient)).resolves.toBeDefined());
});

test('a custom token for one address never opens the account of another', async () => {
  const email = createEmail();
  const { customToken } = await proveEmail(createClient(), createEmail());
  const { user: tokenUser } = await signInWithCustomToken(createClient().auth, customToken);
  await adminAuth.updateUser(tokenUser.uid, { email, emailVerified: false });

  const { uid } = await signInByCode(createClient(), email);

  expect(uid).not.toBe(tokenUser.uid);
});

test('an address that replaces the proven one during the call does not become verified', async () => {
  const input = { email: createEmail(), code: '123456' };
  const { uid } = await adminAuth.createUser({ email: input.email });
  await storeSignInCode(input.email, input.code, Date.now());
  // The call sleeps between its lookup of the address and its update of the account.
  const clock = { now: Date.now, sleep: () => adminAuth.updateUser(uid, { email: createEmail() }) };

  await verifySignInCode({ clock }, { userId: null, input });

  expect(await adminAuth.getUser(uid)).toMatchObject({ email: input.email, emailVerified: true });
});

test('a user who proves their own unverified address keeps their password', async () => {
  const client = createClient();
  const email = createEmail();
  await createUserWithEmailAndPassword(client.auth, email, PASSWORD);
  await proveEmail(client, email);

  const { user } = await signInWithEmailAndPassword(createClient().auth, email, PASSWORD);

  expect(user.emailVerified).toBe(true);
});
