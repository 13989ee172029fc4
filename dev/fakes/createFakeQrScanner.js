import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { createEmitter } from './createEmitter.js';

const READ_INTERVAL_MS = 500;

/**
 * Returns the scanner component, with the controls `scan(text)`, `fail(reason)` and `isActive()`.
 * While it is active, it also polls `readCode` (→ text or null) if one is given.
 */
export const createFakeQrScanner = readCode => {
  const scans = createEmitter();
  const errors = createEmitter();
  let activeCount = 0;

  const scanVisibleCode = async () => {
    const text = await readCode();
    if (text) {
      scans.emit(text);
    }
  };

  const FakeQrScanner = ({ isActive, onScan, onError, style }) => {
    useEffect(() => errors.subscribe(onError), [onError]);
    useEffect(() => (isActive ? scans.subscribe(onScan) : undefined), [isActive, onScan]);
    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      activeCount += 1;
      const timer = readCode && setInterval(scanVisibleCode, READ_INTERVAL_MS);
      return () => {
        activeCount -= 1;
        clearInterval(timer);
      };
    }, [isActive]);

    return <View style={[styles.viewfinder, style]} />;
  };

  return Object.assign(FakeQrScanner, {
    scan: scans.emit,
    fail: reason => errors.emit(Object.assign(new Error(`Scanner failed: ${reason}`), { reason })),
    isActive: () => activeCount > 0,
  });
};

const styles = StyleSheet.create({
  viewfinder: { backgroundColor: '#3a3f47' },
});
