import accountErrors from './accountErrors.json';
import chats from './chats.json';
import common from './common.json';
import composer from './composer.json';
import conversation from './conversation.json';
import errors from './errors.json';
import friendErrors from './friendErrors.json';
import friends from './friends.json';
import groups from './groups.json';
import media from './media.json';
import messageErrors from './messageErrors.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import profile from './profile.json';
import settings from './settings.json';
import signIn from './signIn.json';
import time from './time.json';

export default {
  chats,
  common,
  composer,
  conversation,
  errors: { ...errors, ...accountErrors, ...friendErrors, ...messageErrors },
  friends,
  groups,
  media,
  notifications,
  onboarding,
  profile,
  settings,
  signIn,
  time,
};
