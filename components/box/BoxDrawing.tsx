import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { findGauge, forecastFor, holds, type Gauge } from '../../data/gauges';
import type { Shape } from '../../models/records';
import { BoxOutline } from '../formats/BoxOutline';
import type { Size } from '../formats/gridGeometry';
import { CompartmentGauge } from '../gauge/CompartmentGauge';
import { gaugeMetrics, helpingAt } from '../gauge/gaugeMetrics';
import { useBoxControls, useHand } from './BoxContext';
import type { DragTracker, OnLift } from './useDragTracker';
import { useLiftPan } from './useLiftPan';

interface BoxDrawingProps {
  shape: Shape;
  gauges: Gauge[];
  grid: Size;
  tracker: DragTracker;
}

export function BoxDrawing({ shape, gauges, grid, tracker }: BoxDrawingProps) {
  const { lift, pressCompartment } = useBoxControls();
  const { gridRef } = tracker;
  const held = useHand(hand => hand.held);
  const spotlightId = useHand(hand => hand.spotlight?.compartmentId);
  const hintFor = (gauge: Gauge) =>
    held && !holds(gauge, held.helping.placementId)
      ? forecastFor(gauge, held.helping).fill
      : null;

  const liftDishAt: OnLift = (compartmentId, y) => {
    const gauge = findGauge(gauges, compartmentId);
    const helping =
      gauge &&
      helpingAt(gauge.helpings, gaugeMetrics(gauge.compartment, grid), y);
    if (helping) lift(helping);
  };
  // With a dish chosen by tap, a slow tap must place it, not lift another.
  const holdToMove = useLiftPan(
    tracker,
    'hold',
    liftDishAt,
    held?.by !== 'tap',
  );

  return (
    <BoxOutline shape={shape}>
      <GestureDetector gesture={holdToMove} touchAction="pan-y">
        <Animated.View
          ref={gridRef}
          collapsable={false}
          testID="box"
          style={grid}
        >
          {gauges.map(gauge => (
            <CompartmentGauge
              key={gauge.compartment.id}
              gauge={gauge}
              hint={hintFor(gauge)}
              isOutlined={gauge.compartment.id === spotlightId}
              grid={grid}
              onPress={pressCompartment}
            />
          ))}
        </Animated.View>
      </GestureDetector>
    </BoxOutline>
  );
}
