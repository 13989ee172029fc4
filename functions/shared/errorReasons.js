/** Values of `details.reason` in a refusal. Installed apps translate them, so they never change. */
export const ERROR_REASONS = Object.freeze({
  // Any callable
  signInRequired: 'signInRequired',
  sessionRevoked: 'sessionRevoked',
  accountDeleted: 'accountDeleted',
  profileRequired: 'profileRequired',
  invalidInput: 'invalidInput',
  unknownField: 'unknownField',
  serverError: 'serverError',

  // Rate limits
  sendRateLimited: 'sendRateLimited',
  searchRateLimited: 'searchRateLimited',
  friendRequestRateLimited: 'friendRequestRateLimited',
  uploadRateLimited: 'uploadRateLimited',
  signInCodeRateLimited: 'signInCodeRateLimited',
  reportRateLimited: 'reportRateLimited',

  // Profiles
  usernameTooShort: 'usernameTooShort',
  usernameTooLong: 'usernameTooLong',
  usernameInvalidCharacters: 'usernameInvalidCharacters',
  usernameReserved: 'usernameReserved',
  usernameTaken: 'usernameTaken',
  displayNameEmpty: 'displayNameEmpty',
  displayNameTooLong: 'displayNameTooLong',
  emojiInvalid: 'emojiInvalid',

  // Sign-in and deletion
  emailInvalid: 'emailInvalid',
  passwordTooShort: 'passwordTooShort',
  passwordTooLong: 'passwordTooLong',
  signInCodeMalformed: 'signInCodeMalformed',
  signInCodeIncorrect: 'signInCodeIncorrect',
  signInCodeExpired: 'signInCodeExpired',
  mailUnavailable: 'mailUnavailable',
  usernameMismatch: 'usernameMismatch',

  // Friends
  userNotFound: 'userNotFound',
  cannotTargetSelf: 'cannotTargetSelf',
  notFriends: 'notFriends',
  alreadyFriends: 'alreadyFriends',
  friendRequestNotFound: 'friendRequestNotFound',
  friendRequestCooldown: 'friendRequestCooldown',
  userBlocked: 'userBlocked',

  // Groups
  groupNameEmpty: 'groupNameEmpty',
  groupNameTooLong: 'groupNameTooLong',
  groupFull: 'groupFull',
  groupMembersRequired: 'groupMembersRequired',
  notGroup: 'notGroup',
  notAdmin: 'notAdmin',
  notMember: 'notMember',
  alreadyMember: 'alreadyMember',
  duplicateMember: 'duplicateMember',

  // Messages
  textEmpty: 'textEmpty',
  textTooLong: 'textTooLong',
  lockTooShort: 'lockTooShort',
  lockTooLong: 'lockTooLong',
  messageNotFound: 'messageNotFound',
  messageDeleted: 'messageDeleted',
  messageLocked: 'messageLocked',
  messageIdInUse: 'messageIdInUse',
  notSender: 'notSender',
  replyTargetNotFound: 'replyTargetNotFound',

  // Media
  fileEmpty: 'fileEmpty',
  fileTooLarge: 'fileTooLarge',
  fileTypeUnsupported: 'fileTypeUnsupported',
  imageDimensionsTooLarge: 'imageDimensionsTooLarge',
  voiceTooLong: 'voiceTooLong',
  uploadNotFound: 'uploadNotFound',
  uploadNotOwned: 'uploadNotOwned',
  uploadAlreadyUsed: 'uploadAlreadyUsed',
  messageHasNoMedia: 'messageHasNoMedia',
  storageUnavailable: 'storageUnavailable',

  // Reports
  reportCommentTooLong: 'reportCommentTooLong',
});
