import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import { timings } from '../../animations/timings';
import { useEased } from '../../animations/useEased';

export const RING = { cx: 50, cy: 50, r: 44.5, strokeWidth: 11, fill: 'none' };

const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const GAP = 1.4;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ArcProps {
  /** Both are fractions of the whole ring. */
  start: number;
  share: number;
  color: string;
}

/** One part of the ring, which sweeps to its place. */
export function Arc({ start, share, color }: ArcProps): ReactNode {
  const gap = share < 1 ? GAP : 0;
  const offset = useEased(start * CIRCUMFERENCE + gap / 2, timings.ring);
  const length = useEased(Math.max(share * CIRCUMFERENCE - gap, 0), timings.ring);
  const dash = useAnimatedProps(() => ({
    strokeDasharray: [length.get(), CIRCUMFERENCE],
    strokeDashoffset: -offset.get(),
  }));
  return <AnimatedCircle {...RING} stroke={color} animatedProps={dash} />;
}
