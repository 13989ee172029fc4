import Header from '../components/Header';
import Screen from '../components/Screen';

const ChatsScreen = () => (
  <Screen>
    <Header title="Chats" />
  </Screen>
);

export default ChatsScreen;
