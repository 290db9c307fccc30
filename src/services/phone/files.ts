import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { Files } from '../files';

const JSON_TYPE = 'application/json';

/** Mail apps and older Android versions label a JSON file as text or as plain bytes. */
const PICKABLE_TYPES = [JSON_TYPE, 'text/plain', 'application/octet-stream'];

export const files: Files = {
  async save(fileName, text) {
    // The cache is the only private folder that react-native-share's FileProvider serves.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);

    await Share.open({ url: file.uri, type: JSON_TYPE, failOnCancel: false });
  },

  async pick() {
    const picked = await getDocumentAsync({ type: PICKABLE_TYPES, copyToCacheDirectory: true });
    if (picked.canceled) {
      return undefined;
    }

    const file = new File(picked.assets[0].uri);
    return { bytes: file.size, text: () => file.text() };
  },
};
