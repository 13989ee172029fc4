import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../AppContext';
import { selectIsForeground } from '../../redux/connection/connectionSlice';
import { selectPlayerOwnerId } from '../../redux/media/playbackSlice';
import { releasePlayer, startPlayback } from '../../redux/media/playbackThunks';
import { useShowError } from '../components/ToastProvider';

/**
 * Plays the recording at the URI that `loadUri` resolves to. `status` is 'stopped', 'loading',
 * 'playing' or 'paused'. It stops, and keeps its position, when another recording starts, the
 * screen is left or the app goes to the background.
 */
const useVoicePlayback = loadUri => {
  const { audioPlayer } = useServices();
  const dispatch = useDispatch();
  const showError = useShowError();
  const ownerId = useId();
  const isOwner = useSelector(state => selectPlayerOwnerId(state) === ownerId);
  const isFocused = useIsFocused();
  const isVisible = useSelector(selectIsForeground) && isFocused;
  const [ownerStatus, setOwnerStatus] = useState('loading');
  const [positionMs, setPositionMs] = useState(0);
  const status = isOwner ? ownerStatus : 'stopped';

  useEffect(() => {
    if (!isOwner || !isVisible) {
      return undefined;
    }
    return () => {
      dispatch(releasePlayer(ownerId));
    };
  }, [dispatch, isOwner, isVisible, ownerId]);

  const handleFailure = error => {
    dispatch(releasePlayer(ownerId));
    showError({ reason: error.reason ?? 'playbackFailed' });
  };

  const play = async () => {
    setOwnerStatus('loading');
    await dispatch(
      startPlayback(ownerId, loadUri, {
        startMs: positionMs,
        onProgress: progress => setPositionMs(progress.positionMs),
        onEnd: () => {
          setPositionMs(0);
          dispatch(releasePlayer(ownerId));
        },
      }),
    );
    setOwnerStatus('playing');
  };

  const toggleByStatus = {
    stopped: play,
    loading: () => dispatch(releasePlayer(ownerId)),
    playing: () => {
      setOwnerStatus('paused');
      return audioPlayer.pause();
    },
    paused: () => {
      setOwnerStatus('playing');
      return audioPlayer.resume();
    },
  };

  const seek = nextPositionMs => {
    setPositionMs(nextPositionMs);
    if (isOwner) {
      audioPlayer.seek(nextPositionMs).catch(handleFailure);
    }
  };

  return { status, positionMs, toggle: () => toggleByStatus[status]().catch(handleFailure), seek };
};

export default useVoicePlayback;
