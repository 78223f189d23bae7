import { usePanGesture } from 'react-native-gesture-handler';
import type { DragTracker, OnLift } from './useDragTracker';

const HOLD_MS = 200;
const UPWARD = -8;
/** A sideways move fails the pan, and so is left for the tray to scroll. */
const SIDEWAYS: [number, number] = [-14, 14];

/** A pan that lifts a dish and hands the finger to the tracker. */
export function useLiftPan(
  { begin, follow, finish }: DragTracker,
  startsOn: 'hold' | 'upwardMove',
  onLift: OnLift,
  enabled = true,
) {
  const isHold = startsOn === 'hold';
  return usePanGesture({
    enabled,
    maxPointers: 1,
    activateAfterLongPress: isHold ? HOLD_MS : undefined,
    activeOffsetY: isHold ? undefined : UPWARD,
    failOffsetX: isHold ? undefined : SIDEWAYS,
    onActivate: event => {
      'worklet';
      begin(event, onLift);
    },
    onUpdate: follow,
    onDeactivate: finish,
  });
}
