import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../AppContext';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import DialogButtons from '../components/DialogButtons';

/**
 * Explains why the 'camera' or 'microphone' permission is needed, and links to Settings.
 * `onRequest` is given while the system can still ask again.
 */
const PermissionDialog = ({ name, isOpen, onRequest, onClose }) => {
  const { t } = useTranslation();
  const { permissions } = useServices();

  const closeAndRun = action => () => {
    onClose();
    return action();
  };

  return (
    <Dialog
      isOpen={isOpen}
      title={t(`composer.permissions.${name}.title`)}
      description={t(`composer.permissions.${name}.description`)}
      onClose={onClose}>
      {onRequest && (
        <Button
          label={t('composer.permissions.allow')}
          onPress={closeAndRun(onRequest)}
          style={styles.allowButton}
        />
      )}
      <DialogButtons
        label={t('common.openSettings')}
        variant={onRequest ? 'tonal' : 'primary'}
        onPress={closeAndRun(() => permissions.openSettings())}
        cancelLabel={t('composer.permissions.notNow')}
        onCancel={onClose}
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  allowButton: { marginTop: 8, marginBottom: -12 },
});

export default PermissionDialog;
