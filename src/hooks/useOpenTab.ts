import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { TabRoutes } from '../navigation/routes';

/** Shows a tab from anywhere, closing any detail screens over it. */
export function useOpenTab(): (tab: NavigatorScreenParams<TabRoutes>) => void {
  const navigation = useNavigation();
  return tab => navigation.navigate('Tabs', tab, { pop: true });
}
