import { useServices } from '../../AppContext';

/** Returns 'ltr' or 'rtl'. The direction changes only with a restart. */
const useLayoutDirection = () => useServices().layoutDirection.getDirection();

export default useLayoutDirection;
