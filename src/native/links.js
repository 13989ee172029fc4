import { Linking, Platform, Settings } from 'react-native';

// SceneDelegate.swift stores the URL. It is cleared because a restart on iOS reloads only
// JavaScript, which would read the URL again.
const consumeIosLaunchUrl = () => {
  const url = Settings.get('launchUrl');
  Settings.set({ launchUrl: '' });
  return url;
};

export const links = {
  getInitialUrl: async () =>
    (Platform.OS === 'ios' ? consumeIosLaunchUrl() : await Linking.getInitialURL()) || null,

  subscribe: listener => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  openUrl: url => Linking.openURL(url),
};
