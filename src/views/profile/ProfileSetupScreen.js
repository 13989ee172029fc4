import Header from '../components/Header';
import Screen from '../components/Screen';

const ProfileSetupScreen = () => (
  <Screen>
    <Header title="ProfileSetup" />
  </Screen>
);

export default ProfileSetupScreen;
