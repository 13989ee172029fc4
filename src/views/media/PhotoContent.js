import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../redux/connection/connectionSlice';
import { loadMedia } from '../../redux/media/mediaThunks';
import { getBackoffDelayMs } from '../../time/getBackoffDelayMs';
import Icon from '../components/Icon';
import Spinner from '../components/Spinner';
import Text from '../components/Text';
import Photo from './Photo';

const MAX_AUTOMATIC_RETRY_COUNT = 3;

/** The photo of an unlocked message. Other props go to `Photo`. */
const PhotoContent = ({ message, isOwn: _isOwn, ...photoProps }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [uri, setUri] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  // `isOnline` and `retryCount` are dependencies so that a failed download is tried again.
  useEffect(() => {
    let isCurrent = true;
    setHasFailed(false);
    dispatch(loadMedia(message)).then(
      loadedUri => isCurrent && setUri(loadedUri),
      () => isCurrent && setHasFailed(true),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isOnline, message, retryCount]);

  useEffect(() => {
    if (!hasFailed || !isOnline || retryCount >= MAX_AUTOMATIC_RETRY_COUNT) {
      return undefined;
    }
    const timer = setTimeout(() => setRetryCount(retryCount + 1), getBackoffDelayMs(retryCount));
    return () => clearTimeout(timer);
  }, [hasFailed, isOnline, retryCount]);

  if (hasFailed) {
    const text = t(isOnline ? 'media.photoFailed' : 'media.photoOffline');
    return (
      <Photo
        {...photoProps}
        aria-label={text}
        size={message.content}
        onPress={() => setRetryCount(retryCount + 1)}
        placeholder={
          <>
            <Icon name={isOnline ? 'refresh' : 'cloud-off-outline'} size={28} />
            <Text variant="secondary" color="onSurfaceVariant" style={styles.text}>
              {text}
            </Text>
          </>
        }
      />
    );
  }
  return (
    <Photo
      {...photoProps}
      uri={uri}
      size={message.content}
      placeholder={<Spinner aria-hidden />}
      onError={() => setHasFailed(true)}
    />
  );
};

const styles = StyleSheet.create({
  text: { paddingHorizontal: 12, textAlign: 'center' },
});

export default PhotoContent;
