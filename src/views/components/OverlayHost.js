import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import ToastProvider from './ToastProvider';

const OverlayCountContext = createContext(null);

/** Hides the screens from screen readers while `isOpen` is true. */
export const useModalAccessibility = isOpen => {
  const setOverlayCount = useContext(OverlayCountContext);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [isOpen, setOverlayCount]);
};

/** Renders sheets, dialogs and toasts above `children`. */
const OverlayHost = ({ children }) => {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <OverlayCountContext.Provider value={setOverlayCount}>
      <ToastProvider hasOverlay={overlayCount > 0}>
        <Portal.Host>
          <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.screens}>
            {children}
          </View>
        </Portal.Host>
      </ToastProvider>
    </OverlayCountContext.Provider>
  );
};

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

export default OverlayHost;
