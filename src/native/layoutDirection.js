import { I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';

export const layoutDirection = {
  getDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),

  restartWithDirection: direction => {
    const isRightToLeft = direction === 'rtl';
    // forceRTL(false) alone leaves a device whose language is Arabic right-to-left.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    RNRestart.restart();
  },
};
