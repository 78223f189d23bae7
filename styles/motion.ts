import { Easing } from 'react-native-reanimated';

export const SETTLE_MS = 180;

/** For `withTiming`, which skips it when the system asks for less motion. */
export const SETTLE = { duration: SETTLE_MS, easing: Easing.out(Easing.quad) };
