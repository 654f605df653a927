import Share from 'react-native-share';

export const share = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
