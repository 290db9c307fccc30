import type { HostInstance } from 'react-native';
import type { Preferences } from '../lib/records/records';

export interface SystemUi {
  /** Makes the phone's own alerts and keyboard match the app's theme. */
  setTheme(theme: Preferences['theme']): void;
  moveScreenReaderTo(view: HostInstance): void;
}
