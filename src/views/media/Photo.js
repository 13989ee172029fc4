import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import Touchable from '../components/Touchable';
import { getBubblePhotoSize } from './photoGeometry';
import PhotoViewer from './PhotoViewer';

/**
 * A photo at bubble size, which opens the viewer. Until it has a `uri`, it keeps its size and
 * shows `placeholder`. Other props go to its button.
 */
const Photo = ({ uri, size, placeholder, onError, ...buttonProps }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('media.openPhoto')}
        onPress={() => setIsViewerOpen(Boolean(uri))}
        style={[styles.frame, getBubblePhotoSize(size), { backgroundColor: colors.surfaceVariant }]}
        {...buttonProps}>
        {uri ? (
          <Image
            source={{ uri }}
            resizeMethod="resize"
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          placeholder
        )}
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

const styles = StyleSheet.create({
  frame: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: 15,
    overflow: 'hidden',
  },
});

export default Photo;
