import Config from 'react-native-config';

/** A value from .env. Only a debug build can lack one, since a release refuses to build. */
export function buildSetting(name: 'LOOKUP_URL' | 'APP_STORE_URL' | 'PLAY_STORE_URL'): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`Set ${name} in .env and build the app again.`);
  }
  return value;
}
