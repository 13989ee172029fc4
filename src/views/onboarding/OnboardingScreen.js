import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { MIN_TOUCH_TARGET } from '../../assets/theme';
import { selectSessionEndReason } from '../../redux/session/sessionSlice';
import { continueAsGuest } from '../../redux/session/signInThunks';
import Button from '../components/Button';
import FormMessage from '../components/FormMessage';
import Screen from '../components/Screen';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import useErrorText from '../hooks/useErrorText';
import useIsScreenShort from '../hooks/useIsScreenShort';
import useSubmission from '../hooks/useSubmission';
import Logo from './Logo';
import SampleMessage from './SampleMessage';

const MAX_FONT_SCALE_WITH_SAMPLE = 1.3;

const OnboardingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const insets = useSafeAreaInsets();
  const isCompact = useIsScreenShort();
  const { fontScale } = useWindowDimensions();
  const endReason = useSelector(selectSessionEndReason);
  const { submit, isPending, error } = useSubmission(() => dispatch(continueAsGuest()));
  const reason = error?.reason ?? endReason;
  // The sample is omitted where it would push the buttons off the screen.
  const hasSample = fontScale <= MAX_FONT_SCALE_WITH_SAMPLE && !(isCompact && reason);

  return (
    <Screen color="brand">
      <ScrollView
        bounces={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}>
        <View style={[styles.introduction, isCompact && styles.compactIntroduction]}>
          <Logo size={isCompact ? 64 : 128} />
          <View style={styles.titles}>
            <Text role="heading" variant="display" color="onBrand" maxFontSizeMultiplier={1.3}>
              {t('onboarding.appName')}
            </Text>
            <Text color="onBrand" style={styles.tagline}>
              {t('onboarding.tagline')}
            </Text>
          </View>
          {hasSample && <SampleMessage />}
        </View>
        <View style={styles.actions}>
          <FormMessage isOnBrand text={reason && getErrorText({ reason })} />
          <Button
            variant="onBrand"
            label={t(error ? 'common.tryAgain' : 'onboarding.continueAsGuest')}
            isBusy={isPending}
            onPress={submit}
          />
          <Button
            variant="onBrandOutline"
            label={t('signIn.title')}
            disabled={isPending}
            onPress={() => navigation.navigate('SignIn')}
          />
        </View>
        <Touchable role="link" onPress={() => navigation.navigate('Privacy')} style={styles.link}>
          <Text variant="secondary" color="onBrand" style={styles.linkText}>
            {t('settings.privacy.title')}
          </Text>
        </Touchable>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 24 },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    paddingVertical: 24,
  },
  compactIntroduction: { gap: 16, paddingTop: 4, paddingBottom: 20 },
  titles: { alignItems: 'center', gap: 4 },
  tagline: { fontSize: 18, lineHeight: 26, textAlign: 'center' },
  actions: { gap: 12 },
  link: { alignSelf: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_TARGET + 4 },
  linkText: { textDecorationLine: 'underline' },
});

export default OnboardingScreen;
