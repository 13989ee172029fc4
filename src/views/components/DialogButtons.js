import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from './Button';

/** A dialog's main button, which takes the other props, above "Cancel". */
const DialogButtons = ({ cancelLabel, onCancel, ...buttonProps }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.buttons}>
      <Button {...buttonProps} />
      <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: 4, marginTop: 8, marginBottom: -12 },
});

export default DialogButtons;
