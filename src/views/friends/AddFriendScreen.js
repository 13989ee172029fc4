import Header from '../components/Header';
import Screen from '../components/Screen';

const AddFriendScreen = () => (
  <Screen>
    <Header title="AddFriend" />
  </Screen>
);

export default AddFriendScreen;
