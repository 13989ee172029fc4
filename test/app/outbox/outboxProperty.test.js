import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '../../../src/time/durations';
import { createSender } from './support/createSender';

// The real delays are random, which would make a run depend on more than the seed.
jest.mock('../../../src/time/getBackoffDelayMs', () => ({ getBackoffDelayMs: () => 5000 }));

const SEED = 20270327;
const CONVERSATION_IDS = ['ana_mira', 'group'];

const conversationIdArbitrary = fc.constantFrom(...CONVERSATION_IDS);
const faultArbitrary = fc.constantFrom('dropRequest', 'dropResponse', 'sendRateLimited', 'none');

const createStep = (type, fields) => fc.record({ type: fc.constant(type), ...fields });

const stepArbitrary = fc.oneof(
  createStep('sendText', { conversationId: conversationIdArbitrary }),
  createStep('sendPhoto', { conversationId: conversationIdArbitrary }),
  createStep('failSends', { faults: fc.array(faultArbitrary, { minLength: 1, maxLength: 4 }) }),
  createStep('failUpload', { status: fc.constantFrom(undefined, 403, 503) }),
  createStep('setOnline', { isOnline: fc.boolean() }),
  createStep('wait', { durationMs: fc.integer({ min: 0, max: MINUTE_MS }) }),
  createStep('restart'),
);

// Each send is identified by its step's index: as a text's content, or as a photo's width.
const STEP_RUNNERS = {
  sendText: (sender, { conversationId }, index) => sender.sendText(`${index + 1}`, conversationId),
  sendPhoto: (sender, { conversationId }, index) => {
    sender.services.imagePicker.overrideNextPick({ width: index + 1 });
    return sender.sendPhoto(conversationId);
  },
  failSends: (sender, { faults }) => sender.server.failNext('sendMessage', ...faults),
  failUpload: (sender, { status }) => sender.services.files.failNextTransfer(status),
  setOnline: (sender, { isOnline }) => sender.setOnline(isOnline),
  wait: (_sender, { durationMs }) => jest.advanceTimersByTimeAsync(durationMs),
  restart: sender => sender.restart(),
};

test('every send arrives exactly once and in order, whatever is dropped or restarted', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const sender = await createSender();

    for (const [index, step] of steps.entries()) {
      await STEP_RUNNERS[step.type](sender, step, index);
    }
    await sender.setOnline(true);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    sender.stop();

    for (const conversationId of CONVERSATION_IDS) {
      const expectedNumbers = steps.flatMap((step, index) =>
        step.conversationId === conversationId ? [index + 1] : [],
      );
      const receivedNumbers = sender.server.messages
        .filter(message => message.conversationId === conversationId)
        .map(message => message.width ?? Number(message.text));
      expect(receivedNumbers).toEqual(expectedNumbers);
      expect(sender.getItems(conversationId)).toEqual([]);
    }
    expect(sender.services.files.getPaths()).toEqual([]);
  });

  await fc.assert(property, { seed: SEED, numRuns: 100 });
});
