import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { loadMedia, prefetchMedia } from '../../redux/media/mediaThunks';
import VoicePlayer from './VoicePlayer';

/** The recording of an unlocked message. Other props go to `VoicePlayer`. */
const VoiceContent = ({ message, ...playerProps }) => {
  const dispatch = useDispatch();
  const { durationSec, waveform } = message.content;

  useEffect(() => {
    dispatch(prefetchMedia(message));
  }, [dispatch, message]);

  return (
    <View style={styles.content}>
      <VoicePlayer
        loadUri={() => dispatch(loadMedia(message))}
        durationSec={durationSec}
        waveform={waveform}
        {...playerProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  content: { width: 220, maxWidth: '100%' },
});

export default VoiceContent;
