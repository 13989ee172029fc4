import { ERROR_REASONS } from '../shared/errorReasons.js';
import {
  MAX_FRIEND_REQUESTS_PER_DAY,
  MAX_REPORTS_PER_DAY,
  MAX_SEARCHES_PER_MINUTE,
  MAX_SENDS_PER_MINUTE,
  MAX_SIGN_IN_CODES_PER_HOUR,
  MAX_UPLOADS_PER_DAY,
} from '../shared/limits.js';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Keyed by callable. `reason` identifies the limit in refusals and in document ids. */
export const RATE_LIMITS = Object.freeze({
  sendMessage: {
    reason: ERROR_REASONS.sendRateLimited,
    maxCount: MAX_SENDS_PER_MINUTE,
    windowMs: MINUTE_MS,
  },
  searchUsers: {
    reason: ERROR_REASONS.searchRateLimited,
    maxCount: MAX_SEARCHES_PER_MINUTE,
    windowMs: MINUTE_MS,
  },
  sendFriendRequest: {
    reason: ERROR_REASONS.friendRequestRateLimited,
    maxCount: MAX_FRIEND_REQUESTS_PER_DAY,
    windowMs: DAY_MS,
  },
  createUploadLink: {
    reason: ERROR_REASONS.uploadRateLimited,
    maxCount: MAX_UPLOADS_PER_DAY,
    windowMs: DAY_MS,
  },
  requestSignInCode: {
    reason: ERROR_REASONS.signInCodeRateLimited,
    maxCount: MAX_SIGN_IN_CODES_PER_HOUR,
    windowMs: HOUR_MS,
  },
  createReport: {
    reason: ERROR_REASONS.reportRateLimited,
    maxCount: MAX_REPORTS_PER_DAY,
    windowMs: DAY_MS,
  },
});
