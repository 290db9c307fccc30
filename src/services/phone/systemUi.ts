import { AccessibilityInfo, Appearance } from 'react-native';
import type { SystemUi } from '../systemUi';

export const systemUi: SystemUi = {
  setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  moveScreenReaderTo: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
