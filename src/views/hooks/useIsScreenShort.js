import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** Whether illustrations must shrink to leave room for text, on a small phone or with large text. */
const useIsScreenShort = () => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
};

export default useIsScreenShort;
