import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectUserId } from '../redux/session/sessionSlice';
import NewChatScreen from '../views/chats/NewChatScreen';
import ConversationScreen from '../views/conversation/ConversationScreen';
import AddFriendScreen from '../views/friends/AddFriendScreen';
import MyQrScreen from '../views/friends/MyQrScreen';
import ProfileLinkHandler from '../views/friends/ProfileLinkHandler';
import ScanQrScreen from '../views/friends/ScanQrScreen';
import AddMembersScreen from '../views/groups/AddMembersScreen';
import GroupInfoScreen from '../views/groups/GroupInfoScreen';
import NewGroupScreen from '../views/groups/NewGroupScreen';
import useReducedMotion from '../views/hooks/useReducedMotion';
import NotificationHandler from '../views/notifications/NotificationHandler';
import OnboardingScreen from '../views/onboarding/OnboardingScreen';
import StartScreen from '../views/onboarding/StartScreen';
import EditProfileScreen from '../views/profile/EditProfileScreen';
import ProfileSetupScreen from '../views/profile/ProfileSetupScreen';
import LanguageRestartDialog from '../views/settings/LanguageRestartDialog';
import PrivacyScreen from '../views/settings/PrivacyScreen';
import SignInScreen from '../views/signIn/SignInScreen';
import MainTabs from './MainTabs';
import { selectAppPhase } from './selectAppPhase';

const Stack = createStackNavigator();

const SCREENS_BY_PHASE = {
  starting: { Start: StartScreen },
  signedOut: { Onboarding: OnboardingScreen, SignIn: SignInScreen, Privacy: PrivacyScreen },
  profileSetup: { ProfileSetup: ProfileSetupScreen },
  ready: {
    Main: MainTabs,
    Conversation: ConversationScreen,
    NewChat: NewChatScreen,
    NewGroup: NewGroupScreen,
    GroupInfo: GroupInfoScreen,
    AddMembers: AddMembersScreen,
    AddFriend: AddFriendScreen,
    MyQr: MyQrScreen,
    ScanQr: ScanQrScreen,
    EditProfile: EditProfileScreen,
    SignIn: SignInScreen,
    Privacy: PrivacyScreen,
  },
};

const getConversationId = ({ params }) => params?.conversationId;

const RootNavigator = () => {
  const phase = useSelector(selectAppPhase);
  const userId = useSelector(selectUserId);
  const animation = useReducedMotion() ? 'fade' : undefined;

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card, animation }}>
        <Stack.Group navigationKey={`${phase}/${userId}`}>
          {Object.entries(SCREENS_BY_PHASE[phase]).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} getId={getConversationId} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <LanguageRestartDialog />
      <ProfileLinkHandler isReady={phase === 'ready'} />
      {phase === 'ready' && <NotificationHandler key={userId} />}
    </>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export default RootNavigator;
