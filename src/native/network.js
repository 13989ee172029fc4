import NetInfo from '@react-native-community/netinfo';

export const createNetwork = () => {
  // The default reachability probe polls a third-party URL, and only isConnected is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while the state is unknown; requests are attempted in that case.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
};
