import { useWindowDimensions } from 'react-native';

/** Whether the phone is too short to spare room for decoration. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < 740;
}
