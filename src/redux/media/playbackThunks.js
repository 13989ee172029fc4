import { playerOwnerChanged, selectPlayerOwnerId } from './playbackSlice';

export const stopPlayback =
  () =>
  (dispatch, _getState, { services }) => {
    dispatch(playerOwnerChanged(null));
    return services.audioPlayer.stop();
  };

/** Stops playback unless another view has taken the player from `ownerId`. */
export const releasePlayer =
  ownerId =>
  async (dispatch, getState, { services }) => {
    const currentOwnerId = selectPlayerOwnerId(getState());
    if (currentOwnerId === ownerId) {
      await dispatch(stopPlayback());
    } else if (currentOwnerId === null) {
      // A sign-out resets the owner before the views unmount.
      await services.audioPlayer.stop();
    }
  };

/**
 * Takes the player for `ownerId`, and plays the file that `loadUri` resolves to. `options` are
 * those of `audioPlayer.play`. Nothing plays if the player is taken or released meanwhile.
 */
export const startPlayback =
  (ownerId, loadUri, options) =>
  async (dispatch, getState, { services }) => {
    dispatch(playerOwnerChanged(ownerId));
    await services.audioPlayer.stop();
    const uri = await loadUri();
    if (selectPlayerOwnerId(getState()) === ownerId) {
      await services.audioPlayer.play(uri, options);
    }
  };
