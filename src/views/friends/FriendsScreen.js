import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import Header from '../components/Header';
import OfflineNotice from '../components/OfflineNotice';
import Screen from '../components/Screen';
import BlockedTab from './BlockedTab';
import FriendListTab from './FriendListTab';
import FriendsTabBar from './FriendsTabBar';
import RequestsTab from './RequestsTab';

const Tab = createBottomTabNavigator();

const FriendsScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <Screen hasBottomInset={false}>
      <Header
        title={t('common.tabs.friends')}
        action={{
          icon: 'account-plus-outline',
          label: t('friends.addFriend'),
          onPress: () => navigation.navigate('AddFriend'),
        }}
      />
      <OfflineNotice />
      <Tab.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        tabBar={props => <FriendsTabBar {...props} />}>
        <Tab.Screen
          name="FriendList"
          component={FriendListTab}
          options={{ title: t('common.tabs.friends') }}
        />
        <Tab.Screen
          name="Requests"
          component={RequestsTab}
          options={{ title: t('friends.requests.title') }}
        />
        <Tab.Screen
          name="Blocked"
          component={BlockedTab}
          options={{ title: t('friends.blocked.title') }}
        />
      </Tab.Navigator>
    </Screen>
  );
};

export default FriendsScreen;
