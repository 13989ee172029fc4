import { Share } from 'react-native';

export const sharing = {
  shareText: async text => {
    await Share.share({ message: text });
  },
};
