import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../AppContext';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import OfflineNotice from '../components/OfflineNotice';
import Screen from '../components/Screen';
import Spinner from '../components/Spinner';
import ProfileScanner from './ProfileScanner';
import useCameraPermission from './useCameraPermission';

const ScanQrScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { status, request } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  const myQrAction = {
    icon: 'qrcode',
    label: t('friends.myQr.title'),
    onPress: () => navigation.navigate('MyQr', undefined, { pop: true }),
  };
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => permissions.openSettings(),
  };
  const requestAction = { label: t('friends.scan.allow'), onPress: request };
  const retryAction = {
    icon: 'refresh',
    label: t('common.tryAgain'),
    onPress: () => setHasCameraFailed(false),
  };

  const renderProblem = (name, action, secondaryAction) => (
    <>
      <EmptyState
        icon="camera-off-outline"
        title={t(`friends.scan.${name}.title`)}
        description={t(`friends.scan.${name}.description`)}
        action={action}
      />
      {secondaryAction && (
        <Button variant="tonal" style={styles.secondaryAction} {...secondaryAction} />
      )}
    </>
  );

  const renderContent = () => {
    switch (status) {
      case null:
        return <Spinner size="large" style={styles.spinner} />;
      case 'granted':
        return hasCameraFailed ? (
          renderProblem('failed', retryAction, myQrAction)
        ) : (
          <ProfileScanner action={myQrAction} onError={() => setHasCameraFailed(true)} />
        );
      case 'unavailable':
        return renderProblem('unavailable', myQrAction);
      case 'blocked':
        return renderProblem('blocked', settingsAction, myQrAction);
      default:
        return renderProblem('denied', requestAction, settingsAction);
    }
  };

  const isScanning = status === 'granted' && !hasCameraFailed;
  return (
    <Screen hasBottomInset={!isScanning}>
      <Header title={t('friends.scan.title')} hasBackButton />
      <OfflineNotice />
      {renderContent()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  spinner: { flex: 1 },
  secondaryAction: { margin: 16 },
});

export default ScanQrScreen;
