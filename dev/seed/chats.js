const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;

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
        sentMin: -6 * DAY_MIN,
        unlockMin: -5 * DAY_MIN,
        text: 'By the time you read this I will have quit. Wish me luck.',
        reactions: { mira: '🔥' },
      },
      {
        from: 'mira',
        sentMin: -5 * DAY_MIN + 10,
        unlockMin: -5 * DAY_MIN + 15,
        text: 'Finally! Dinner is on me.',
      },
    ],
  },
  {
    members: ['mira', 'priya'],
    messages: [
      {
        from: 'priya',
        sentMin: -3 * DAY_MIN,
        unlockMin: -2.5 * DAY_MIN,
        kind: 'image',
        sceneIndex: 1,
      },
      {
        from: 'priya',
        sentMin: -3 * DAY_MIN + 2,
        unlockMin: -2.5 * DAY_MIN,
        text: 'Made it to the top. Never again.',
        reactions: { mira: '😂' },
      },
      { from: 'mira', sentMin: -2 * DAY_MIN, unlockMin: -2 * DAY_MIN + HOUR_MIN, kind: 'voice' },
    ],
  },
  {
    name: '🎂 Mum turns 60',
    members: ['tomas', 'mira', 'priya'],
    messages: [
      {
        from: 'mira',
        sentMin: -2 * DAY_MIN,
        unlockMin: -DAY_MIN - HOUR_MIN,
        text: 'Confession: I am the one who booked the band.',
        reactions: { tomas: '❤️', priya: '❤️' },
      },
      {
        from: 'tomas',
        sentMin: -DAY_MIN - 30,
        unlockMin: -DAY_MIN,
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
        sentMin: -DAY_MIN,
        unlockMin: -12 * HOUR_MIN,
        text: 'Interview is tomorrow. Send me something for afterwards.',
      },
      {
        from: 'mira',
        sentMin: -115,
        unlockMin: 22 * HOUR_MIN + 5,
        text: 'However it went, I am proud of you.',
      },
    ],
  },
  {
    members: ['mira', 'lea'],
    messages: [
      {
        from: 'mira',
        sentMin: -8 * HOUR_MIN,
        unlockMin: -7 * HOUR_MIN,
        text: 'So? Did you get the keys?',
      },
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
        sentMin: -3 * HOUR_MIN,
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
        sentMin: -9 * HOUR_MIN,
        unlockMin: -8 * HOUR_MIN,
        text: 'Guess where I’m taking you on Saturday',
        reactions: { ana_m: '😍' },
      },
      { from: 'ana_m', sentMin: -6 * HOUR_MIN, unlockMin: -5 * HOUR_MIN, kind: 'voice' },
      {
        from: 'mira',
        sentMin: -2 * HOUR_MIN,
        unlockMin: 11 * HOUR_MIN + 58,
        text: 'The coast. Train at 9:10, bring a swimsuit.',
      },
      { from: 'ana_m', sentMin: -HOUR_MIN, unlockMin: -55, text: 'This wait is cruel', replyTo: 2 },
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
