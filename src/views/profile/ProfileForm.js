import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectUserId } from '../../redux/session/sessionSlice';
import Avatar from '../components/Avatar';
import Button from '../components/Button';
import FormMessage from '../components/FormMessage';
import TextField from '../components/TextField';
import useErrorText from '../hooks/useErrorText';
import EmojiGrid from './EmojiGrid';
import UsernameField from './UsernameField';

/** `form` comes from `useProfileForm`. */
const ProfileForm = ({ form }) => {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const userId = useSelector(selectUserId);
  const scrollViewRef = useRef(null);
  const displayNameRef = useRef(null);
  const { submit, isPending, error } = form.submission;

  const showFieldsAndSubmit = () => {
    scrollViewRef.current.scrollTo({ y: 0 });
    submit();
  };

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <Avatar emoji={form.emoji} colorSeed={userId} size={96} style={styles.avatar} />
        <UsernameField
          field={form.username}
          status={form.usernameStatus}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => displayNameRef.current.focus()}
        />
        <TextField
          {...form.displayName.inputProps}
          ref={displayNameRef}
          label={t('profile.displayName')}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
        />
        <EmojiGrid selectedEmoji={form.emoji} onSelect={form.setEmoji} />
      </ScrollView>
      <View style={styles.footer}>
        <FormMessage text={error && getErrorText(error)} />
        <Button label={t('common.save')} isBusy={isPending} onPress={showFieldsAndSubmit} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: 12, padding: 16 },
  avatar: { alignSelf: 'center', marginBottom: 4 },
  footer: { gap: 8, paddingHorizontal: 16, paddingTop: 8, paddingBottom: 12 },
});

export default ProfileForm;
