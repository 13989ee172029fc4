// Text lengths count Unicode code points.
export const MIN_USERNAME_LENGTH = 3;
export const MAX_USERNAME_LENGTH = 20;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_MESSAGE_TEXT_LENGTH = 4000;
export const MAX_REPORT_COMMENT_LENGTH = 1000;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const MIN_LOCK_DURATION_SEC = 300;
export const MAX_LOCK_DURATION_SEC = 172800;

export const MAX_GROUP_MEMBER_COUNT = 50;
export const FRIEND_REQUEST_COOLDOWN_MS = 24 * 60 * 60 * 1000;
export const TYPING_INDICATOR_LIFETIME_MS = 5000;

export const MAX_UPLOAD_SIZE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_EDGE_PX = 2048;
export const MAX_VOICE_DURATION_SEC = 120;
export const MAX_WAVEFORM_SAMPLE_COUNT = 64;
export const MAX_WAVEFORM_LEVEL = 100;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * 60 * 1000;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;

export const MAX_SENDS_PER_MINUTE = 60;
export const MAX_SEARCHES_PER_MINUTE = 120;
export const MAX_FRIEND_REQUESTS_PER_DAY = 100;
export const MAX_UPLOADS_PER_DAY = 200;
export const MAX_SIGN_IN_CODES_PER_HOUR = 5;
export const MAX_REPORTS_PER_DAY = 50;
