import Header from '../components/Header';
import Screen from '../components/Screen';

const PrivacyScreen = () => (
  <Screen>
    <Header title="Privacy" />
  </Screen>
);

export default PrivacyScreen;
