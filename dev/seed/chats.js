const HOUR = 60;
const DAY = 24 * HOUR;

/**
 * A chat with a `name` is a group, whose first member is its admin. `sentMin` and `unlockMin` are
 * minutes from now. `replyTo` is the index of an earlier message. `reactions` maps usernames to
 * emoji. Messages count as opened unless `isUnread` is set.
 */
export const SEED_CHATS = [
  {
    members: ['mira', 'tomas'],
    messages: [
      {
        from: 'tomas',
        sentMin: -6 * DAY,
        unlockMin: -5 * DAY,
        text: 'By the time you read this I will have quit. Wish me luck.',
        reactions: { mira: '🔥' },
      },
      {
        from: 'mira',
        sentMin: -5 * DAY + 10,
        unlockMin: -5 * DAY + 15,
        text: 'Finally! Dinner is on me.',
      },
    ],
  },
  {
    members: ['mira', 'priya'],
    messages: [
      { from: 'priya', sentMin: -3 * DAY, unlockMin: -2.5 * DAY, kind: 'image', sceneIndex: 1 },
      {
        from: 'priya',
        sentMin: -3 * DAY + 2,
        unlockMin: -2.5 * DAY,
        text: 'Made it to the top. Never again.',
        reactions: { mira: '😂' },
      },
      { from: 'mira', sentMin: -2 * DAY, unlockMin: -2 * DAY + HOUR, kind: 'voice' },
    ],
  },
  {
    name: '🎂 Mum turns 60',
    members: ['tomas', 'mira', 'priya'],
    messages: [
      {
        from: 'mira',
        sentMin: -2 * DAY,
        unlockMin: -DAY - HOUR,
        text: 'Confession: I am the one who booked the band.',
        reactions: { tomas: '❤️', priya: '❤️' },
      },
      {
        from: 'tomas',
        sentMin: -DAY - 30,
        unlockMin: -DAY,
        text: 'I knew it was you!',
        replyTo: 0,
      },
    ],
  },
  {
    members: ['mira', 'yusuf'],
    messages: [
      {
        from: 'yusuf',
        sentMin: -DAY,
        unlockMin: -12 * HOUR,
        text: 'Interview is tomorrow. Send me something for afterwards.',
      },
      {
        from: 'mira',
        sentMin: -115,
        unlockMin: 22 * HOUR + 5,
        text: 'However it went, I am proud of you.',
      },
    ],
  },
  {
    members: ['mira', 'lea'],
    messages: [
      { from: 'mira', sentMin: -8 * HOUR, unlockMin: -7 * HOUR, text: 'So? Did you get the keys?' },
      {
        from: 'lea',
        sentMin: -100,
        unlockMin: -40,
        text: 'We got the flat! Housewarming on the 20th 🔑',
        replyTo: 0,
        isUnread: true,
      },
    ],
  },
  {
    name: '⚽ Cup final',
    members: ['mira', 'ana_m', 'yusuf', 'tomas', 'lea'],
    messages: [
      {
        from: 'mira',
        sentMin: -3 * HOUR,
        unlockMin: -175,
        text: 'Lock your predictions until the final whistle. Loser buys pizza.',
        reactions: { ana_m: '👍', yusuf: '👍', tomas: '🍕' },
      },
      { from: 'mira', sentMin: -170, unlockMin: 192, text: '2–1, with a header in extra time.' },
      {
        from: 'tomas',
        sentMin: -50,
        unlockMin: 192,
        text: '0–0 and penalties. Sorry.',
        isUnread: true,
      },
      {
        from: 'yusuf',
        sentMin: -35,
        unlockMin: 192,
        text: '3–0. It will not be close.',
        isUnread: true,
      },
      { from: 'ana_m', sentMin: -21, unlockMin: 192, kind: 'voice', isUnread: true },
    ],
  },
  {
    members: ['mira', 'ana_m'],
    messages: [
      {
        from: 'mira',
        sentMin: -9 * HOUR,
        unlockMin: -8 * HOUR,
        text: 'Guess where I’m taking you on Saturday',
        reactions: { ana_m: '😍' },
      },
      { from: 'ana_m', sentMin: -6 * HOUR, unlockMin: -5 * HOUR, kind: 'voice' },
      {
        from: 'mira',
        sentMin: -2 * HOUR,
        unlockMin: 11 * HOUR + 58,
        text: 'The coast. Train at 9:10, bring a swimsuit.',
      },
      { from: 'ana_m', sentMin: -HOUR, unlockMin: -55, text: 'This wait is cruel', replyTo: 2 },
      {
        from: 'ana_m',
        sentMin: -1,
        unlockMin: 4.2,
        kind: 'image',
        sceneIndex: 0,
        reactions: { mira: '👀' },
        isUnread: true,
      },
    ],
  },
];
