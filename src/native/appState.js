import { AppState } from 'react-native';

export const appState = {
  subscribe: listener => {
    const reportState = state => listener(state === 'active');
    const subscription = AppState.addEventListener('change', reportState);
    reportState(AppState.currentState);
    return () => subscription.remove();
  },
};
