import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { AppContext } from './AppContext';
import NavigationProvider from './navigation/NavigationProvider';
import OverlayHost from './views/components/OverlayHost';
import ThemeProvider from './views/components/ThemeProvider';

const AppProviders = ({ context, children }) => (
  <AppContext.Provider value={context}>
    <StoreProvider store={context.store}>
      <I18nextProvider i18n={context.i18n}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <ThemeProvider>
              <NavigationProvider>
                <OverlayHost>{children}</OverlayHost>
              </NavigationProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </StoreProvider>
  </AppContext.Provider>
);

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default AppProviders;
