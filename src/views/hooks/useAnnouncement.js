import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers announce `text` when it appears or changes. iOS has no live regions. */
const useAnnouncement = text =>
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

export default useAnnouncement;
