import { useEffect } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
  type WithTimingConfig,
} from 'react-native-reanimated';

/** A value that eases from 0 to the target on mounting, and then follows it. */
export function useEased(target: number, timing: WithTimingConfig): SharedValue<number> {
  const value = useSharedValue(0);
  useEffect(() => {
    value.set(withTiming(target, timing));
  }, [value, target, timing]);
  return value;
}
