import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { useServices } from '../../AppContext';
import { selectIsForeground } from '../../redux/connection/connectionSlice';
import { parseProfileLink } from '../../text/profileLink';
import Button from '../components/Button';
import FormMessage from '../components/FormMessage';
import Text from '../components/Text';
import useErrorText from '../hooks/useErrorText';
import ProfileSheet from './ProfileSheet';
import Viewfinder from './Viewfinder';

// The camera reports a code on every frame. It counts again after this long out of view.
const RESCAN_INTERVAL_MS = 2500;

/** The camera, and the profile of a scanned code. `action` has the props of the bottom button. */
const ProfileScanner = ({ action, onError }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { QrScanner, haptics } = useServices();
  const getErrorText = useErrorText();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const [link, setLink] = useState(null);
  const lastScan = useRef({ text: null, seenAtMs: 0 });
  const userId = link?.userId ?? null;

  const handleScan = text => {
    const nowMs = performance.now();
    const isRepeat =
      text === lastScan.current.text && nowMs - lastScan.current.seenAtMs < RESCAN_INTERVAL_MS;
    lastScan.current = { text, seenAtMs: nowMs };
    if (!isRepeat) {
      const scannedLink = parseProfileLink(text);
      haptics.trigger(scannedLink.userId ? 'success' : 'impact');
      setLink(scannedLink);
    }
  };

  const closeProfile = () => {
    lastScan.current.seenAtMs = performance.now();
    setLink(null);
  };

  return (
    <View style={[styles.container, { backgroundColor: colors.mediaBackground }]}>
      <QrScanner
        isActive={isFocused && isForeground && !userId}
        onScan={handleScan}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      <Viewfinder>
        {link?.reason ? (
          <FormMessage text={getErrorText(link)} />
        ) : (
          <Text color="onMediaBackground" style={styles.hint}>
            {t('friends.scan.hint')}
          </Text>
        )}
        <Button variant="onBrandOutline" {...action} />
      </Viewfinder>
      <ProfileSheet userId={userId} isFromLink onClose={closeProfile} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  hint: { textAlign: 'center' },
});

export default ProfileScanner;
