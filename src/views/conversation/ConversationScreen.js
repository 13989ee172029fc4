import Header from '../components/Header';
import Screen from '../components/Screen';

const ConversationScreen = () => (
  <Screen>
    <Header title="Conversation" />
  </Screen>
);

export default ConversationScreen;
