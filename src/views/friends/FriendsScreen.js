import Header from '../components/Header';
import Screen from '../components/Screen';

const FriendsScreen = () => (
  <Screen>
    <Header title="Friends" />
  </Screen>
);

export default FriendsScreen;
