import Header from '../components/Header';
import Screen from '../components/Screen';

const MyQrScreen = () => (
  <Screen>
    <Header title="MyQr" />
  </Screen>
);

export default MyQrScreen;
