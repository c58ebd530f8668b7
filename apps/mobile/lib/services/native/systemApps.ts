import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';

import type { SystemApps } from '../types';

export const systemApps: SystemApps = {
  openSettings: () => Linking.openSettings(),
  async dialNumber(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
  },
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
