import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

const sharedColors = {
  brand: '#C5432A',
  onBrand: '#FFFFFF',
  onHeader: '#FFFFFF',
  headerDivider: 'rgba(0, 0, 0, 0.2)',
  onOutgoingBubble: '#FFFFFF',
  onLockedBubble: '#FFFFFF',
  onLockedBubbleVariant: '#CDBAB6',
  lockedRing: '#FF9A80',
  mediaBackground: '#000000',
  onMediaBackground: '#FFFFFF',
  qrForeground: '#241A18',
  qrBackground: '#FFFFFF',
  transparent: 'transparent',
};

const lightColors = {
  primary: '#C5432A',
  onPrimary: '#FFFFFF',
  header: '#C5432A',
  background: '#FAF6F3',
  surface: '#FFFFFF',
  surfaceVariant: '#F1E9E4',
  onBackground: '#241A18',
  onSurface: '#241A18',
  onSurfaceVariant: '#6F615C',
  outline: '#95857F',
  outlineVariant: '#ECE2DD',
  primaryContainer: '#FCE4DC',
  onPrimaryContainer: '#8F2B16',
  outgoingBubble: '#C5432A',
  lockedBubble: '#2F2226',
  inverseSurface: '#2F2226',
  inverseOnSurface: '#FFFFFF',
  error: '#B3261E',
  onError: '#FFFFFF',
  success: '#1B7A48',
  backdrop: 'rgba(22, 12, 12, 0.56)',
};

const darkColors = {
  primary: '#FF9A80',
  onPrimary: '#3A0F05',
  header: '#211A1B',
  background: '#161112',
  surface: '#211A1B',
  surfaceVariant: '#302627',
  onBackground: '#F5ECEA',
  onSurface: '#F5ECEA',
  onSurfaceVariant: '#B5A5A1',
  outline: '#85746F',
  outlineVariant: '#352B2C',
  primaryContainer: '#47231B',
  onPrimaryContainer: '#FFD9CF',
  outgoingBubble: '#A93A24',
  lockedBubble: '#3A2A30',
  inverseSurface: '#F5ECEA',
  inverseOnSurface: '#241A18',
  error: '#FFB4AB',
  onError: '#5C0A06',
  success: '#7FD8A4',
  backdrop: 'rgba(0, 0, 0, 0.72)',
};

export const lightTheme = {
  ...MD3LightTheme,
  colors: { ...MD3LightTheme.colors, ...sharedColors, ...lightColors },
  avatarColors: ['#FCE4DC', '#DCEBDC', '#FDEFC8', '#DFE5F8', '#EDDFF3', '#D8EDEF'],
};

export const darkTheme = {
  ...MD3DarkTheme,
  colors: { ...MD3DarkTheme.colors, ...sharedColors, ...darkColors },
  avatarColors: ['#47231B', '#233528', '#43371A', '#252D45', '#392842', '#1E383B'],
};

export const typography = {
  display: { fontSize: 44, lineHeight: 52, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  countdown: { fontSize: 24, lineHeight: 30, fontWeight: '700', fontVariant: ['tabular-nums'] },
  rowTitle: { fontSize: 17, lineHeight: 24, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
};

/** Content scales to 200%. Bars and marks that do not scroll stop earlier, to leave it room. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const MIN_TOUCH_TARGET = 44;

export const roundButtonStyle = {
  width: MIN_TOUCH_TARGET,
  height: MIN_TOUCH_TARGET,
  borderRadius: MIN_TOUCH_TARGET / 2,
  alignItems: 'center',
  justifyContent: 'center',
};
