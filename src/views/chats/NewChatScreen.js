import Header from '../components/Header';
import Screen from '../components/Screen';

const NewChatScreen = () => (
  <Screen>
    <Header title="NewChat" />
  </Screen>
);

export default NewChatScreen;
