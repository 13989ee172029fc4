import Header from '../components/Header';
import Screen from '../components/Screen';

const SignInScreen = () => (
  <Screen>
    <Header title="SignIn" />
  </Screen>
);

export default SignInScreen;
