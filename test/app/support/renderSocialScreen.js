import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { act } from '@testing-library/react-native';

import Text from '../../../src/views/components/Text';
import AddFriendScreen from '../../../src/views/friends/AddFriendScreen';
import FriendsScreen from '../../../src/views/friends/FriendsScreen';
import MyQrScreen from '../../../src/views/friends/MyQrScreen';
import ScanQrScreen from '../../../src/views/friends/ScanQrScreen';
import AddMembersScreen from '../../../src/views/groups/AddMembersScreen';
import GroupInfoScreen from '../../../src/views/groups/GroupInfoScreen';
import NewGroupScreen from '../../../src/views/groups/NewGroupScreen';
import { createTestContext } from './createTestContext';
import { renderInApp } from './renderInApp';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const MainTabs = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={() => null}>
    <Tab.Screen name="Friends" component={FriendsScreen} />
  </Tab.Navigator>
);

const ConversationStub = ({ route }) => <Text>Conversation {route.params.conversationId}</Text>;

const SCREENS = {
  Main: MainTabs,
  Conversation: ConversationStub,
  AddFriend: AddFriendScreen,
  MyQr: MyQrScreen,
  ScanQr: ScanQrScreen,
  NewGroup: NewGroupScreen,
  GroupInfo: GroupInfoScreen,
  AddMembers: AddMembersScreen,
};

/**
 * Renders the friend and group screens with `routeName` above Main, which has only the Friends tab.
 * `options` go to `createTestContext`. Group screens open the conversation with the id "group".
 */
export const renderSocialScreen = async (routeName, options) => {
  let rootNavigation;
  const captureNavigation = ({ navigation }) => {
    rootNavigation = navigation;
    return {};
  };
  const context = renderInApp(
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'none' }}
      screenListeners={captureNavigation}>
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          initialParams={{ conversationId: 'group' }}
        />
      ))}
    </Stack.Navigator>,
    createTestContext(options),
  );
  const navigate = name => act(async () => rootNavigation.navigate(name));
  await navigate(routeName);
  return { ...context, navigate };
};
