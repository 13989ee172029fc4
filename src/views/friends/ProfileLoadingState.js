import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../redux/connection/connectionSlice';
import { reconnect } from '../../redux/connection/connectionThunks';
import EmptyState from '../components/EmptyState';
import ErrorState from '../components/ErrorState';
import Spinner from '../components/Spinner';

export const PROFILE_TIMEOUT_MS = 15000;

/** The fetch continues after the timeout and while offline, and its result replaces this state. */
const ProfileLoadingState = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isOnline || hasTimedOut) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), PROFILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasTimedOut, isOnline]);

  const retry = () => {
    setHasTimedOut(false);
    dispatch(reconnect());
  };

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('friends.search.offline.title')}
        description={t('friends.profile.offline')}
      />
    );
  }
  return hasTimedOut ? (
    <ErrorState error={{ reason: 'unreachable' }} onRetry={retry} />
  ) : (
    <View style={styles.container}>
      <Spinner size="large" />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { height: 320, justifyContent: 'center' },
});

export default ProfileLoadingState;
