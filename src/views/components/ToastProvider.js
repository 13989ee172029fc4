import { createContext, useCallback, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useAnnouncement from '../hooks/useAnnouncement';
import useErrorText from '../hooks/useErrorText';
import KeyboardSafeView from './KeyboardSafeView';
import Text from './Text';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext(null);

/** Returns `showToast(text, { isAtTop })`, which shows a short text for a few seconds. */
export const useShowToast = () => useContext(ToastContext);

/** Returns a function that shows the translated reason of an error as a toast. */
export const useShowError = () => {
  const showToast = useShowToast();
  const getErrorText = useErrorText();
  return useCallback(error => showToast(getErrorText(error)), [getErrorText, showToast]);
};

/** While `hasOverlay`, every toast is at the top, clear of the sheet or dialog. */
const ToastProvider = ({ hasOverlay, children }) => {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState({ id: 0, text: '', isVisible: false });
  useAnnouncement(toast.isVisible && toast.text);

  const showToast = useCallback(
    (text, { isAtTop } = {}) =>
      setToast(({ id }) => ({ id: id + 1, text, isAtTop, isVisible: true })),
    [],
  );

  return (
    <ToastContext.Provider value={showToast}>
      {children}
      <KeyboardSafeView style={StyleSheet.absoluteFill}>
        <Snackbar
          key={toast.id}
          visible={toast.isVisible}
          duration={TOAST_DURATION_MS}
          onDismiss={() => setToast(current => ({ ...current, isVisible: false }))}
          wrapperStyle={[styles.wrapper, (hasOverlay || toast.isAtTop) && { top: insets.top }]}
          style={styles.toast}>
          <Text role="alert" variant="secondary" color="inverseOnSurface">
            {toast.text}
          </Text>
        </Snackbar>
      </KeyboardSafeView>
    </ToastContext.Provider>
  );
};

const styles = StyleSheet.create({
  // Clears the tab bar and the composer.
  wrapper: { bottom: 112 },
  toast: { marginHorizontal: 16, borderRadius: 14 },
});

export default ToastProvider;
