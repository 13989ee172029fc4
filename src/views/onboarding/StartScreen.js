import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../redux/connection/connectionSlice';
import { selectOwnProfileError, selectUserId } from '../../redux/session/sessionSlice';
import { retryOwnProfile } from '../../redux/session/sessionThunks';
import Button from '../components/Button';
import FormMessage from '../components/FormMessage';
import Screen from '../components/Screen';
import Spinner from '../components/Spinner';
import useErrorText from '../hooks/useErrorText';
import Logo from './Logo';

const SPINNER_DELAY_MS = 1000;
const LOAD_TIMEOUT_MS = 15000;

const useHasElapsed = durationMs => {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  return hasElapsed;
};

const LoadStatus = ({ onRetry }) => {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const isOnline = useSelector(selectIsOnline);
  const profileError = useSelector(selectOwnProfileError);
  const isSlow = useHasElapsed(SPINNER_DELAY_MS);
  const hasTimedOut = useHasElapsed(LOAD_TIMEOUT_MS);

  const reason = isOnline ? (profileError?.reason ?? (hasTimedOut && 'timeout')) : 'unreachable';

  if (!isSlow) {
    return null;
  }
  if (!reason) {
    return <Spinner color="onBrand" />;
  }
  return (
    <>
      <FormMessage isOnBrand text={getErrorText({ reason })} />
      <Button variant="onBrand" icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
    </>
  );
};

/** Continues the native launch screen until the session and the user's profile are known. */
const StartScreen = () => {
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const [attemptIndex, setAttemptIndex] = useState(0);

  const retry = async () => {
    await dispatch(retryOwnProfile());
    setAttemptIndex(attemptIndex + 1);
  };

  return (
    <Screen color="brand">
      <View style={[StyleSheet.absoluteFill, styles.logo]}>
        <Logo />
      </View>
      <View style={styles.status}>
        {userId && <LoadStatus key={attemptIndex} onRetry={retry} />}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center' },
  status: { flex: 1, justifyContent: 'flex-end', gap: 12, padding: 24 },
});

export default StartScreen;
