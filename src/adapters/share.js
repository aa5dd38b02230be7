import { Share } from 'react-native';

export const share = {
  // Android ignores `url` and always reports success, so links go in `message` and the result is
  // not passed on.
  async shareText(message) {
    await Share.share({ message });
  },
};
