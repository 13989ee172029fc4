import Dialog from './Dialog';
import DialogButtons from './DialogButtons';

/** Asks before an action. It closes once `onConfirm` has succeeded, and stays open if it fails. */
const ConfirmDialog = ({
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onClose,
  ...props
}) => {
  const confirmAndClose = async () => {
    await onConfirm();
    onClose();
  };

  return (
    <Dialog onClose={onClose} {...props}>
      <DialogButtons
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={confirmAndClose}
        cancelLabel={cancelLabel}
        onCancel={onClose}
      />
    </Dialog>
  );
};

export default ConfirmDialog;
