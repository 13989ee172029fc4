import { MIN_LOCK_DURATION_SEC } from '../../../../functions/shared/limits.js';
import { sendMessageSchema } from '../../../../functions/shared/schemas/messages.js';
import { validateInput } from '../../../../functions/shared/validateInput.js';
import { createAppError } from '../../../../src/firebase/errors';
import { MINUTE_MS, SECOND_MS } from '../../../../src/time/durations';
import { MIRA } from '../../support/exampleData';

const createError = reason => createAppError(reason, `Injected ${reason}`);

/**
 * The callables that the outbox uses, idempotent like the real ones. `failNext` queues one fault
 * per call of a callable: 'dropRequest', 'dropResponse', 'none', or the reason of a refusal.
 */
export const createFakeMessageServer = () => {
  const messages = [];
  const calls = [];
  const faultsByName = { createUploadLink: [], sendMessage: [], deleteMessage: [] };
  const findMessage = messageId => messages.find(message => message.id === messageId);

  const commitMessage = ({ messageId, lockDurationSec, ...input }) => {
    const createdAt = Date.now();
    const unlockAt = input.unlockAt ?? createdAt + lockDurationSec * SECOND_MS;
    if (unlockAt - createdAt < MIN_LOCK_DURATION_SEC * SECOND_MS) {
      throw createError('lockTooShort');
    }
    messages.push({ ...input, id: messageId, senderId: MIRA.id, createdAt, unlockAt });
    return messages.at(-1);
  };

  const handlers = {
    createUploadLink: () => ({
      mediaKey: `uploads/${MIRA.id}/${String(calls.length).padStart(36, '0')}`,
      url: `https://storage.test/${calls.length}`,
      fields: {},
      expiresAt: Date.now() + 15 * MINUTE_MS,
    }),
    sendMessage: input => {
      const { reason } = validateInput(sendMessageSchema, input);
      if (reason) {
        throw createError(reason);
      }
      const { id, senderId, kind, replyToId, createdAt, unlockAt } =
        findMessage(input.messageId) ?? commitMessage(input);
      return { message: { id, senderId, kind, replyToId, createdAt, unlockAt } };
    },
    deleteMessage: ({ messageId }) => {
      if (!findMessage(messageId)) {
        throw createError('messageNotFound');
      }
      findMessage(messageId).isDeleted = true;
      return {};
    },
  };

  return {
    messages,
    getSentTexts: () => messages.map(message => message.text),
    getCalls: name => calls.filter(call => call.name === name).map(call => call.input),
    failNext: (name, ...faults) => faultsByName[name].push(...faults),
    callFunction: async (name, input) => {
      calls.push({ name, input });
      const fault = faultsByName[name].shift() ?? 'none';
      if (fault !== 'none' && fault !== 'dropResponse') {
        throw createError(fault === 'dropRequest' ? 'unreachable' : fault);
      }
      const response = handlers[name](input);
      if (fault === 'dropResponse') {
        await new Promise(resolve => setTimeout(resolve, 15 * SECOND_MS));
        throw createError('timeout');
      }
      return response;
    },
  };
};
