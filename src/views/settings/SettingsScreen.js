import Header from '../components/Header';
import Screen from '../components/Screen';

const SettingsScreen = () => (
  <Screen>
    <Header title="Settings" />
  </Screen>
);

export default SettingsScreen;
