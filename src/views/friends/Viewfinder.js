import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

// Both paths are in a 100 × 100 view box, with a corner radius of 10.
const CORNER_MASK_PATH =
  'M0 0H100V100H0Z M10 0H90A10 10 0 0 1 100 10V90A10 10 0 0 1 90 100H10A10 10 0 0 1 0 90V10A10 10 0 0 1 10 0Z';
const BRACKETS_PATH =
  'M1 22V10A9 9 0 0 1 10 1H22 M78 1H90A9 9 0 0 1 99 10V22 M99 78V90A9 9 0 0 1 90 99H78 M22 99H10A9 9 0 0 1 1 90V78';

/** Dims the camera around a square frame, and shows `children` below the frame. */
const Viewfinder = ({ children }) => {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const frameSize = Math.round(Math.min(width * 0.7, height * 0.38));
  const scrim = { backgroundColor: colors.backdrop };

  return (
    <>
      <View style={[styles.margin, scrim]} />
      <View aria-hidden style={styles.frameRow}>
        <View style={[styles.margin, scrim]} />
        <Svg width={frameSize} height={frameSize} viewBox="0 0 100 100">
          <Path d={CORNER_MASK_PATH} fill={colors.backdrop} fillRule="evenodd" />
          <Path
            d={BRACKETS_PATH}
            fill="none"
            stroke={colors.onMediaBackground}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
        <View style={[styles.margin, scrim]} />
      </View>
      <ScrollView
        bounces={false}
        style={[styles.footer, scrim]}
        contentContainerStyle={[styles.footerContent, { paddingBottom: insets.bottom + 16 }]}>
        {children}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  margin: { flex: 1 },
  frameRow: { flexDirection: 'row' },
  footer: { flexGrow: 1, flexBasis: 140 },
  footerContent: { flexGrow: 1, justifyContent: 'space-between', gap: 16, padding: 24 },
});

export default Viewfinder;
