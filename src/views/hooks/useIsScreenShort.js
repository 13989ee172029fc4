import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

const useIsScreenShort = () => useWindowDimensions().height < MIN_REGULAR_HEIGHT;

export default useIsScreenShort;
