import { Easing, type WithTimingConfig } from 'react-native-reanimated';

function easingOut(duration: number): WithTimingConfig {
  return { duration, easing: Easing.out(Easing.cubic) };
}

/** Reanimated skips these when the phone asks for reduced motion. */
export const timings = {
  quick: easingOut(160),
  steady: easingOut(220),
  sheet: easingOut(350),
  ring: easingOut(700),
};
