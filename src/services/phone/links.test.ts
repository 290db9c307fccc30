import { Linking } from 'react-native';
import { links } from './links';

it('opens an address in the browser', async () => {
  await links.openInBrowser('https://flights.example/?q=LHR%20LIS');

  expect(Linking.openURL).toHaveBeenCalledWith('https://flights.example/?q=LHR%20LIS');
});

it('opens the page of the app in Settings', async () => {
  await links.openPhoneSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
