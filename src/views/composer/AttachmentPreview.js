import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import { useServices } from '../../AppContext';
import { discardAttachment } from '../../redux/drafts/attachmentThunks';
import ConfirmDialog from '../components/ConfirmDialog';
import IconButton from '../components/IconButton';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import PhotoViewer from '../media/PhotoViewer';
import VoicePlayer from '../media/VoicePlayer';

const PhotoPreview = ({ uri, size }) => {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('composer.photo.preview')}
        onPress={() => setIsViewerOpen(true)}
        style={styles.photo}>
        <Image source={{ uri }} style={styles.thumbnail} />
        <View style={styles.lines}>
          <Text variant="label">{t('media.photo')}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('composer.photo.ready')}
          </Text>
        </View>
      </Touchable>
      <PhotoViewer
        isOpen={isViewerOpen}
        uri={uri}
        size={size}
        onClose={() => setIsViewerOpen(false)}
      />
    </>
  );
};

const AttachmentPreview = ({ conversationId, attachment: { kind, path, metadata } }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const uri = useServices().files.getUri(path);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const discard = () => dispatch(discardAttachment(conversationId));

  return (
    <View style={styles.row}>
      <View style={[styles.card, { backgroundColor: colors.background }]}>
        {kind === 'image' ? (
          <PhotoPreview uri={uri} size={metadata} />
        ) : (
          <VoicePlayer loadUri={async () => uri} {...metadata} />
        )}
      </View>
      {kind === 'image' ? (
        <IconButton icon="close" label={t('composer.photo.remove')} onPress={discard} />
      ) : (
        <IconButton
          icon="delete-outline"
          label={t('composer.voice.discard')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t('composer.voice.discardTitle')}
        confirmLabel={t('composer.outbox.discard')}
        onConfirm={discard}
        onClose={() => setIsDialogOpen(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 8 },
  card: { flex: 1, padding: 8, borderRadius: 16 },
  photo: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  thumbnail: { width: 64, height: 64, borderRadius: 10 },
  lines: { flex: 1, gap: 2 },
});

export default AttachmentPreview;
