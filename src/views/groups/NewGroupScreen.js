import Header from '../components/Header';
import Screen from '../components/Screen';

const NewGroupScreen = () => (
  <Screen>
    <Header title="NewGroup" />
  </Screen>
);

export default NewGroupScreen;
