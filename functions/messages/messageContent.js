export const CONTENT_FIELDS = ['text', 'mediaKey', 'width', 'height', 'durationSec', 'waveform'];

export const pickContent = (data = {}) =>
  Object.fromEntries(
    CONTENT_FIELDS.filter(field => field in data).map(field => [field, data[field]]),
  );

/** Content is in its own document until release, and in the message document afterwards. */
export const getMessageContent = (messageSnapshot, contentSnapshot) =>
  pickContent(contentSnapshot.data() ?? messageSnapshot.data());
