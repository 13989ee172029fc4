export const getTestLogin = ({ username }) => ({
  email: `${username}@example.com`,
  password: 'tillthen-dev',
});

/** The preview starts as the first two. */
export const SEED_PROFILES = [
  { username: 'mira', displayName: 'Mira', emoji: '🦉' },
  { username: 'ana_m', displayName: 'Ana', emoji: '🦊' },
  { username: 'lea', displayName: 'Léa', emoji: '🐙' },
  { username: 'yusuf', displayName: 'Yusuf', emoji: '🌵' },
  { username: 'priya', displayName: 'Priya', emoji: '🐝' },
  { username: 'tomas', displayName: 'Tomás', emoji: '🐸' },
  { username: 'noor', displayName: 'Noor', emoji: '🐼' },
  { username: 'kenji_88', displayName: 'Kenji', emoji: '🚀' },
  { username: 'cam', displayName: 'Camille', emoji: '🍋' },
  { username: 'toni_b', displayName: 'Toni', emoji: '🎧' },
  { username: 'tove', displayName: 'Tove', emoji: '🌻' },
];

export const SEED_FRIEND_REQUESTS = [
  { from: 'noor', to: 'mira' },
  { from: 'kenji_88', to: 'mira' },
  { from: 'mira', to: 'cam' },
];
