import fc from 'fast-check';

import { adminAuth, adminFirestore } from '../../support/isolatedProject.js';
import { callHandler } from '../support/callHandler.js';
import { arrangeChat, arrangeLockedMessage } from '../support/jobs.js';
import { buildValidInputs, listCallableNames } from '../support/validInputs.js';

const SEED = 20270110;

// deleteMyData refuses any wrong confirmation, however long, as a failed precondition.
const REFUSAL_CODE_PATTERN = /^(invalid-argument|failed-precondition)$/;

// No field of any callable accepts one of these.
const malformedValue = fc.oneof(
  fc.boolean(),
  fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 2 })),
  fc.array(fc.array(fc.jsonValue({ maxDepth: 1 })), { minLength: 1 }),
  fc.constantFrom(-0.5, 1e300, 'x'.repeat(100000), Array(10000).fill('id')),
);

const unusualText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', '.', '..', 'a/b', '__name__', '__proto__', 'constructor', '\0', '\uD800'),
);

const replaceField = (input, values) =>
  fc
    .tuple(fc.constantFrom(...Object.keys(input)), values)
    .map(([key, value]) => ({ ...input, [key]: value }));

const buildMalformedInput = input =>
  fc.oneof(
    fc.oneof(fc.boolean(), fc.integer(), fc.string(), fc.array(fc.jsonValue({ maxDepth: 1 }))),
    fc
      .tuple(fc.string(), fc.jsonValue({ maxDepth: 1 }))
      .map(([key, value]) => ({ ...input, [`unknown${key}`]: value })),
    ...(Object.keys(input).length > 0
      ? [{ arbitrary: replaceField(input, malformedValue), weight: 4 }]
      : []),
  );

/** Resolves to 'ok', or to the code of the refusal. */
const getOutcomeCode = (name, uid, data) =>
  callHandler({ uid }, name, data).then(
    () => 'ok',
    error => error.code,
  );

/** A caller with an account, a friend and a locked message, and a well-formed input for `name`. */
const arrangeCall = async name => {
  const chat = await arrangeChat();
  const { id: messageId } = await arrangeLockedMessage(chat);
  const { uid } = await adminAuth.createUser({ uid: chat.recipient.uid });
  const ids = { userId: chat.sender.uid, conversationId: chat.conversationId, messageId };
  return { uid, input: buildValidInputs(ids)[name] };
};

/** The path and update time of every document under `parent`. */
const listDocumentVersions = async parent => {
  const collections = await parent.listCollections();
  const refs = (
    await Promise.all(collections.map(collection => collection.listDocuments()))
  ).flat();
  const versions = refs.map(async ref => [
    [ref.path, (await ref.get()).updateTime],
    ...(await listDocumentVersions(ref)),
  ]);
  return (await Promise.all(versions)).flat();
};

const INPUTS = Object.entries(buildValidInputs({}));

test('the input table lists every callable', () => {
  expect(INPUTS.map(([name]) => name).sort()).toEqual(listCallableNames().sort());
});

test.each(INPUTS)('%s refuses malformed input and writes nothing', async name => {
  const { uid, input } = await arrangeCall(name);
  const initialVersions = await listDocumentVersions(adminFirestore);

  await fc.assert(
    fc.asyncProperty(buildMalformedInput(input), async data => {
      expect(await getOutcomeCode(name, uid, data)).toMatch(REFUSAL_CODE_PATTERN);
    }),
    { seed: SEED, numRuns: 100 },
  );

  expect(await listDocumentVersions(adminFirestore)).toEqual(initialVersions);
});

test.each(INPUTS.filter(([, input]) => Object.keys(input).length > 0))(
  '%s never fails internally on unusual text',
  async name => {
    const { uid, input } = await arrangeCall(name);

    await fc.assert(
      fc.asyncProperty(replaceField(input, unusualText), async data => {
        expect(await getOutcomeCode(name, uid, data)).not.toBe('internal');
      }),
      { seed: SEED, numRuns: 30 },
    );
  },
);
