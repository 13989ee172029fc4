import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import QRCode from 'react-native-qrcode-svg';

import { lightTheme } from '../../assets/theme';
import { formatUsername } from '../../text/bidi';
import { buildProfileLink } from '../../text/profileLink';
import useLayoutDirection from '../hooks/useLayoutDirection';
import IdentityHeader from './IdentityHeader';

const AVATAR_SIZE = 80;
const MAX_CODE_SIZE = 256;
const QUIET_ZONE_SIZE = 28;

const { qrBackground, qrForeground } = lightTheme.colors;

/** The card is light in both themes, because many scanners cannot read an inverted code. */
const QrCard = ({ profile }) => {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const direction = useLayoutDirection();
  const codeSize = Math.floor(Math.min(MAX_CODE_SIZE, width * 0.66, height * 0.28));

  return (
    <ThemeProvider theme={lightTheme}>
      <View>
        <View style={styles.background} />
        <IdentityHeader
          avatar={{
            emoji: profile.emoji,
            colorSeed: profile.id,
            size: AVATAR_SIZE,
            style: styles.avatar,
          }}
          name={profile.displayName}
          subtitle={formatUsername(profile.username, direction)}
        />
        <View accessible role="img" aria-label={t('friends.myQr.codeLabel')} style={styles.code}>
          <QRCode
            value={buildProfileLink(profile)}
            size={codeSize}
            ecl="L"
            color={qrForeground}
            backgroundColor={qrBackground}
          />
        </View>
      </View>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    top: AVATAR_SIZE / 2,
    borderRadius: 28,
    backgroundColor: qrBackground,
  },
  avatar: { borderWidth: 4, borderColor: qrBackground },
  code: { alignItems: 'center', paddingTop: 20, paddingBottom: QUIET_ZONE_SIZE },
});

export default QrCard;
