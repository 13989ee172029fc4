import { setTimeout } from 'node:timers/promises';

export const systemClock = {
  now: () => Date.now(),
  sleep: durationMs => setTimeout(durationMs),
};
