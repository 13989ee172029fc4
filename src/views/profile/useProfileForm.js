import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { ERROR_REASONS } from '../../../functions/shared/errorReasons.js';
import { displayNameSchema, usernameSchema } from '../../../functions/shared/schemas/fields.js';
import { saveOwnProfile } from '../../redux/session/ownProfileThunks';
import useFormField, { validateFields } from '../hooks/useFormField';
import useSubmission from '../hooks/useSubmission';
import useUsernameAvailability from './useUsernameAvailability';

/** The state of a `ProfileForm` that starts from `{ username, displayName, emoji }`. */
const useProfileForm = profile => {
  const dispatch = useDispatch();
  const [initialProfile] = useState(profile);
  const username = useFormField(usernameSchema, initialProfile.username);
  const displayName = useFormField(displayNameSchema, initialProfile.displayName);
  const [emoji, setEmoji] = useState(initialProfile.emoji);
  const [isSaved, setIsSaved] = useState(false);
  const availability = useUsernameAvailability(
    username.value === initialProfile.username ? undefined : username.value,
  );

  const submission = useSubmission(async () => {
    if (!validateFields([username, displayName])) {
      return;
    }
    try {
      await dispatch(
        saveOwnProfile({ username: username.value, displayName: displayName.value, emoji }),
      );
      setIsSaved(true);
    } catch (error) {
      if (error.reason !== ERROR_REASONS.usernameTaken) {
        throw error;
      }
      availability.markTaken();
    }
  });

  const isEdited =
    username.text !== initialProfile.username ||
    displayName.text !== initialProfile.displayName ||
    emoji !== initialProfile.emoji;

  return {
    username,
    usernameStatus: availability.status,
    displayName,
    emoji,
    setEmoji,
    submission,
    isSaved,
    hasUnsavedChanges: isEdited && !isSaved,
  };
};

export default useProfileForm;
