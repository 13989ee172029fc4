import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { darkTheme, lightTheme } from '../../assets/theme';
import { selectThemePreference } from '../../redux/preferences/preferencesSlice';

const useDeviceReducedMotion = () => {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return isReduced;
};

const ThemeProvider = ({ children }) => {
  const preference = useSelector(selectThemePreference);
  const deviceScheme = useColorScheme();
  const isMotionReduced = useDeviceReducedMotion();
  const isDark = (preference === 'system' ? deviceScheme : preference) === 'dark';

  const theme = useMemo(
    () => ({ ...(isDark ? darkTheme : lightTheme), animation: { scale: isMotionReduced ? 0 : 1 } }),
    [isDark, isMotionReduced],
  );

  return (
    <PaperThemeProvider theme={theme}>
      <StatusBar barStyle="light-content" />
      {children}
    </PaperThemeProvider>
  );
};

export default ThemeProvider;
