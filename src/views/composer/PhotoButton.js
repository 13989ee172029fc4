import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { MIN_TOUCH_TARGET } from '../../assets/theme';
import { attachPhoto } from '../../redux/drafts/attachmentThunks';
import ActionSheet from '../components/ActionSheet';
import IconButton from '../components/IconButton';
import Spinner from '../components/Spinner';
import PermissionDialog from './PermissionDialog';

const PhotoButton = ({ conversationId }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isPicking, setIsPicking] = useState(false);

  const pickPhoto = async source => {
    setIsPicking(true);
    try {
      await dispatch(attachPhoto(conversationId, source));
    } catch (error) {
      if (error.reason !== 'cameraPermissionDenied') {
        throw error;
      }
      setIsDialogOpen(true);
    } finally {
      setIsPicking(false);
    }
  };

  const actions = [
    {
      icon: 'image-outline',
      label: t('composer.photo.library'),
      onPress: () => pickPhoto('library'),
    },
    {
      icon: 'camera-outline',
      label: t('composer.photo.camera'),
      onPress: () => pickPhoto('camera'),
    },
  ];

  return (
    <>
      {isPicking ? (
        <Spinner style={styles.spinner} />
      ) : (
        <IconButton
          icon="image-outline"
          label={t('composer.photo.add')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('composer.photo.add')}
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      />
      <PermissionDialog
        name="camera"
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
});

export default memo(PhotoButton);
