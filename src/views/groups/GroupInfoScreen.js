import Header from '../components/Header';
import Screen from '../components/Screen';

const GroupInfoScreen = () => (
  <Screen>
    <Header title="GroupInfo" />
  </Screen>
);

export default GroupInfoScreen;
