import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isActive`, going back calls `onBack(action)` instead. Other navigation proceeds. */
const useInterceptBack = (isActive, onBack) => {
  const navigation = useNavigation();

  usePreventRemove(isActive, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type) ? onBack(action) : navigation.dispatch(action),
  );
};

export default useInterceptBack;
