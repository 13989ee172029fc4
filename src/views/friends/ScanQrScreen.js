import Header from '../components/Header';
import Screen from '../components/Screen';

const ScanQrScreen = () => (
  <Screen>
    <Header title="ScanQr" />
  </Screen>
);

export default ScanQrScreen;
