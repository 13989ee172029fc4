import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import useLayoutDirection from '../views/hooks/useLayoutDirection';

const NavigationProvider = ({ children }) => {
  const { colors, dark } = useTheme();
  const direction = useLayoutDirection();

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.primary,
      },
    }),
    [colors, dark],
  );

  return (
    <NavigationContainer theme={theme} direction={direction}>
      {children}
    </NavigationContainer>
  );
};

export default NavigationProvider;
