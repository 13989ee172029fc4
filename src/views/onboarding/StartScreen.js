import Header from '../components/Header';
import Screen from '../components/Screen';

const StartScreen = () => (
  <Screen>
    <Header title="Start" />
  </Screen>
);

export default StartScreen;
