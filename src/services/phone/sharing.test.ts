import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('copies text to the clipboard', () => {
  sharing.copyText('Back on Monday');

  expect(Clipboard.setString).toHaveBeenCalledWith('Back on Monday');
});

it('shares the store link of this platform', async () => {
  Config.APP_STORE_URL = 'https://apple.example/longaway';
  Config.PLAY_STORE_URL = 'https://play.example/longaway';
  await sharing.shareApp();

  expect(Share.open).toHaveBeenCalledWith({
    url: Platform.select({ ios: Config.APP_STORE_URL, android: Config.PLAY_STORE_URL }),
    failOnCancel: false,
  });
});

it('names the store link that a debug build lacks', async () => {
  Config.APP_STORE_URL = '';
  Config.PLAY_STORE_URL = '';

  await expect(sharing.shareApp()).rejects.toThrow(
    Platform.select({ ios: 'APP_STORE_URL', android: 'PLAY_STORE_URL' }),
  );
});
