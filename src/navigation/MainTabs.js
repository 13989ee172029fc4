import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import ChatsScreen from '../views/chats/ChatsScreen';
import FriendsScreen from '../views/friends/FriendsScreen';
import SettingsScreen from '../views/settings/SettingsScreen';
import MainTabBar from './MainTabBar';

const Tab = createBottomTabNavigator();

const MainTabs = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <MainTabBar {...props} />}>
    <Tab.Screen name="Chats" component={ChatsScreen} />
    <Tab.Screen name="Friends" component={FriendsScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default MainTabs;
