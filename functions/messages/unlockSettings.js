export const RUN_INTERVAL_MS = 60000;
export const PASS_COUNT = 4;
export const PASS_INTERVAL_MS = RUN_INTERVAL_MS / PASS_COUNT;
export const MESSAGE_PAGE_SIZE = 1000;

/** For this long, a release's pushes belong to its own pass. Afterwards any pass retries them. */
export const PUSH_RETRY_DELAY_MS = 30000;
