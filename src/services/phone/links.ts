import { Linking } from 'react-native';
import type { Links } from '../links';

export const links: Links = {
  appPrefixes: ['longaway://'],
  openInBrowser: url => Linking.openURL(url),
  openPhoneSettings: () => Linking.openSettings(),
};
