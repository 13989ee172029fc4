import { useTheme } from 'react-native-paper';

/** The theme's animation scale is 0 while the device asks for reduced motion. */
const useReducedMotion = () => useTheme().animation.scale === 0;

export default useReducedMotion;
