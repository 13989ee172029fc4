import { sendMessageSchema } from '../../functions/shared/schemas/messages.js';
import { validateInput } from '../../functions/shared/validateInput.js';

const UUID = '3b241101-e2bb-4255-8caf-4136c566a962';
const COMMON_INPUT = { conversationId: 'a_b', messageId: UUID, lockDurationSec: 300 };
const TEXT_INPUT = { ...COMMON_INPUT, kind: 'text', text: 'Hello' };
const MEDIA_INPUT = { ...COMMON_INPUT, mediaKey: `uploads/a/${UUID}` };
const IMAGE_INPUT = { ...MEDIA_INPUT, kind: 'image', width: 2048, height: 1536 };
const VOICE_INPUT = { ...MEDIA_INPUT, kind: 'voice', durationSec: 120, waveform: [0, 100] };

test.each([TEXT_INPUT, IMAGE_INPUT, VOICE_INPUT])('a $kind message is accepted', input => {
  expect(validateInput(sendMessageSchema, input)).toEqual({ value: input });
});

test('null fields count as absent', () => {
  const input = { ...TEXT_INPUT, replyToId: null, unlockAt: null, mediaKey: null };

  expect(validateInput(sendMessageSchema, input)).toEqual({ value: TEXT_INPUT });
});

test.each([
  ['both lock fields', { ...TEXT_INPUT, unlockAt: 1 }, 'invalidInput'],
  ['no lock field', { ...TEXT_INPUT, lockDurationSec: null }, 'invalidInput'],
  ['a duration given as a string', { ...TEXT_INPUT, lockDurationSec: '300' }, 'invalidInput'],
  ['a text message without text', { ...TEXT_INPUT, text: null }, 'invalidInput'],
  ['an image with text', { ...IMAGE_INPUT, text: 'Hello' }, 'invalidInput'],
  ['an image edge of 2,049 px', { ...IMAGE_INPUT, width: 2049 }, 'imageDimensionsTooLarge'],
  ['a key outside uploads/', { ...IMAGE_INPUT, mediaKey: `media/a/${UUID}` }, 'uploadNotFound'],
  ['a voice note of 121 s', { ...VOICE_INPUT, durationSec: 121 }, 'voiceTooLong'],
  ['65 waveform samples', { ...VOICE_INPUT, waveform: Array(65).fill(1) }, 'invalidInput'],
])('%s is refused', (_description, input, expectedReason) => {
  expect(validateInput(sendMessageSchema, input).reason).toBe(expectedReason);
});
