import emojiData from 'unicode-emoji-json/data-ordered-emoji.json';

import { normalizeEmoji } from '../../functions/shared/normalize.js';
import {
  displayNameSchema,
  documentIdSchema,
  emailSchema,
  emojiSchema,
  groupNameSchema,
  messageTextSchema,
  passwordSchema,
  signInCodeSchema,
  usernamePrefixSchema,
  usernameSchema,
} from '../../functions/shared/schemas/fields.js';
import { validateInput } from '../../functions/shared/validateInput.js';

const INVISIBLE_TEXTS = ['', '   ', '\n\t', '\u200B\u200D', '\u3164', '\u2800'];

describe('username', () => {
  test('is trimmed, lowercased and stripped of its @', () => {
    expect(validateInput(usernameSchema, ' @Mira_2 ')).toEqual({ value: 'mira_2' });
  });

  test('is stripped of pasted direction marks', () => {
    expect(validateInput(usernameSchema, '\u200Emira_2\u200F')).toEqual({ value: 'mira_2' });
  });

  test.each([
    ['', 'usernameTooShort'],
    ['ab', 'usernameTooShort'],
    ['a'.repeat(21), 'usernameTooLong'],
    ['mira 2', 'usernameInvalidCharacters'],
    ['zoë', 'usernameInvalidCharacters'],
    ['Admin', 'usernameReserved'],
    ['__name__', 'usernameReserved'],
    [42, 'invalidInput'],
  ])('%j is refused as %s', (username, expectedReason) => {
    expect(validateInput(usernameSchema, username).reason).toBe(expectedReason);
  });

  test('prefix may be shorter than a username', () => {
    expect(validateInput(usernamePrefixSchema, ' @M')).toEqual({ value: 'm' });
  });
});

describe('display name', () => {
  test.each(['وقار (Waqar)', 'Zoë', '😀'.repeat(40), '<b>{{count}} $t(key)'])(
    '%s is accepted as typed',
    name => {
      expect(validateInput(displayNameSchema, name)).toEqual({ value: name });
    },
  );

  test('becomes one line without direction overrides', () => {
    expect(validateInput(displayNameSchema, ' Ana\n\u202EB ')).toEqual({ value: 'Ana B' });
  });

  test('of 41 code points is refused', () => {
    expect(validateInput(displayNameSchema, '😀'.repeat(41)).reason).toBe('displayNameTooLong');
  });

  test.each(INVISIBLE_TEXTS)('%j is refused as empty', name => {
    expect(validateInput(displayNameSchema, name).reason).toBe('displayNameEmpty');
  });
});

describe('group name', () => {
  test.each([
    [' ', 'groupNameEmpty'],
    ['a'.repeat(41), 'groupNameTooLong'],
  ])('%j is refused as %s', (name, expectedReason) => {
    expect(validateInput(groupNameSchema, name).reason).toBe(expectedReason);
  });
});

describe('message text', () => {
  test('keeps its inner line breaks', () => {
    expect(validateInput(messageTextSchema, ' a\n\nb\n')).toEqual({ value: 'a\n\nb' });
  });

  test('has a lone surrogate replaced', () => {
    expect(validateInput(messageTextSchema, '😀\uD83D')).toEqual({ value: '😀\uFFFD' });
  });

  test('may have 4,000 code points', () => {
    expect(validateInput(messageTextSchema, '😀'.repeat(4000)).reason).toBeUndefined();
  });

  test('of 4,001 code points is refused without being quoted', () => {
    expect(validateInput(messageTextSchema, 'a'.repeat(4001))).toEqual({
      reason: 'textTooLong',
      message: 'value must have at most 4000 code points, received 4001',
    });
  });

  test.each(INVISIBLE_TEXTS)('%j is refused as empty', text => {
    expect(validateInput(messageTextSchema, text).reason).toBe('textEmpty');
  });
});

describe('emoji', () => {
  test.each(['1️⃣', '🇲🇦', '👍🏽', '✌🏽', '👩🏽‍⚕️'])('%s is accepted as typed', emoji => {
    expect(validateInput(emojiSchema, emoji)).toEqual({ value: emoji });
  });

  test.each(['', '1', '#', 'a', '😀😀', '😀a'])('%j is refused', text => {
    expect(validateInput(emojiSchema, text).reason).toBe('emojiInvalid');
  });

  test('every standard emoji is accepted unchanged', () => {
    expect(emojiData.filter(emoji => validateInput(emojiSchema, emoji).value !== emoji)).toEqual(
      [],
    );
  });

  test('an emoji without its variation selectors is the same emoji', () => {
    const unqualifiedEmoji = emojiData.map(emoji => emoji.replaceAll('\uFE0F', ''));

    expect(unqualifiedEmoji.map(normalizeEmoji)).toEqual(emojiData);
  });
});

describe('email', () => {
  test('is trimmed and lowercased', () => {
    expect(validateInput(emailSchema, ' Mira@Example.com ')).toEqual({ value: 'mira@example.com' });
  });

  test.each(['', 'mira', 'mira@example', 'a@example.com, b@example.com', 'a..b@example.com'])(
    '%j is refused',
    email => {
      expect(validateInput(emailSchema, email).reason).toBe('emailInvalid');
    },
  );
});

describe('password', () => {
  test('keeps its spaces', () => {
    expect(validateInput(passwordSchema, ' two words ')).toEqual({ value: ' two words ' });
  });

  test('of 7 characters is refused', () => {
    expect(validateInput(passwordSchema, '1234567').reason).toBe('passwordTooShort');
  });
});

describe('sign-in code', () => {
  test.each(['123 456', '123-456', '١٢٣٤٥٦', '۱۲۳۴۵۶'])('%s is read as 123456', code => {
    expect(validateInput(signInCodeSchema, code)).toEqual({ value: '123456' });
  });

  test.each(['', '12345', '1234567', '12345a'])('%j is refused', code => {
    expect(validateInput(signInCodeSchema, code).reason).toBe('signInCodeMalformed');
  });
});

test.each(['', 'a/b', '..', '__id__', 'a'.repeat(129)])('document id %j is refused', id => {
  expect(validateInput(documentIdSchema, id).reason).toBe('invalidInput');
});
