import { useTranslation } from 'react-i18next';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../components/IconButton';
import Overlay from '../components/Overlay';
import { fitSize } from './photoGeometry';
import useZoom from './useZoom';

const BUTTON_COLORS = { color: 'onMediaBackground', backgroundColor: 'backdrop' };

const ZoomablePhoto = ({ progress, uri, size, onClose }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const viewport = useSafeAreaFrame();
  const photoSize = fitSize(size, viewport);
  const { gesture, transform, isZoomed, toggleZoom } = useZoom({
    photoSize,
    viewport,
    onDismiss: onClose,
  });

  return (
    <Animated.View
      style={[styles.viewer, { backgroundColor: colors.mediaBackground, opacity: progress }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.canvas}>
          <Animated.View accessible role="img" aria-label={t('media.photo')} style={{ transform }}>
            <Image source={{ uri }} resizeMethod="none" style={photoSize} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.toolbar, { top: insets.top + 8 }]}>
        <IconButton
          icon="close"
          label={t('media.closePhoto')}
          onPress={onClose}
          {...BUTTON_COLORS}
        />
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={t(isZoomed ? 'media.zoomOut' : 'media.zoomIn')}
          onPress={toggleZoom}
          {...BUTTON_COLORS}
        />
      </View>
    </Animated.View>
  );
};

/** Shows the photo at `uri`, whose pixel `size` is `{ width, height }`, on the whole screen. */
const PhotoViewer = ({ isOpen, ...props }) => {
  const { t } = useTranslation();

  return (
    <Overlay
      isOpen={isOpen}
      label={t('media.photo')}
      onClose={props.onClose}
      renderContent={progress => <ZoomablePhoto progress={progress} {...props} />}
    />
  );
};

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  toolbar: {
    position: 'absolute',
    start: 12,
    end: 12,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});

export default PhotoViewer;
