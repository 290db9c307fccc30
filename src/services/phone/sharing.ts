import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '../sharing';
import { buildSetting } from './buildSetting';

export const sharing: Sharing = {
  copyText: text => Clipboard.setString(text),

  async shareApp() {
    const url = buildSetting(Platform.OS === 'ios' ? 'APP_STORE_URL' : 'PLAY_STORE_URL');
    await Share.open({ url, failOnCancel: false });
  },
};
