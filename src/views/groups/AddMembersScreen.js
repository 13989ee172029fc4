import Header from '../components/Header';
import Screen from '../components/Screen';

const AddMembersScreen = () => (
  <Screen>
    <Header title="AddMembers" />
  </Screen>
);

export default AddMembersScreen;
