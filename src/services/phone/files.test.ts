import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

describe('saving', () => {
  beforeEach(() => {
    Share.open.mockResolvedValue({ success: true });
  });

  it('offers a JSON file from the cache', async () => {
    await files.save('backup.json', '{}');

    expect(Share.open).toHaveBeenLastCalledWith({
      url: `${Paths.cache.uri}backup.json`,
      type: 'application/json',
      failOnCancel: false,
    });
  });

  it('replaces an earlier file of the same name', async () => {
    await files.save('backup.json', '["Lisbon","Porto"]');
    await files.save('backup.json', '["Tromsø"]');

    expect(await new File(Paths.cache, 'backup.json').text()).toBe('["Tromsø"]');
  });
});

describe('picking', () => {
  it('gives the size and the text of the chosen file', async () => {
    const chosen = new File(Paths.cache, 'chosen.json');
    chosen.write('"Tromsø"');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: chosen.uri }] });

    const picked = await files.pick();

    expect(picked.bytes).toBe(9);
    expect(await picked.text()).toBe('"Tromsø"');
  });

  it('resolves nothing when the user backs out', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pick()).toBeUndefined();
  });
});
