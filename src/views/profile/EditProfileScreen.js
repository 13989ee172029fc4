import Header from '../components/Header';
import Screen from '../components/Screen';

const EditProfileScreen = () => (
  <Screen>
    <Header title="EditProfile" />
  </Screen>
);

export default EditProfileScreen;
