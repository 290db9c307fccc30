import '../../../test/native/mockNativeLibraries';
import NetInfo from '@react-native-community/netinfo';
import { phoneServices } from '.';

it('loads every service without asking about the network', () => {
  expect(Object.values(phoneServices)).not.toContain(undefined);
  expect(NetInfo.fetch).not.toHaveBeenCalled();
});
