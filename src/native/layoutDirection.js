import { I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';

// Android writes the direction to disk asynchronously, and the restart kills the process.
const RESTART_DELAY_MS = 500;

export const layoutDirection = {
  getDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),

  restartWithDirection: direction => {
    const isRightToLeft = direction === 'rtl';
    // forceRTL(false) alone leaves a device whose language is Arabic right-to-left.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    setTimeout(() => RNRestart.restart(), RESTART_DELAY_MS);
  },
};
