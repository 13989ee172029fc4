import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
};

export const haptics = {
  trigger: name => HapticFeedback.trigger(FEEDBACK_TYPES[name]),
};
