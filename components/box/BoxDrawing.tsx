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

interface GaugesProps {
  gauges: Gauge[];
  /** One for each gauge while a dish is in hand, worked out at pick-up. */
  forecasts: Gauge[] | null;
  sourceId: string | undefined;
  grid: Size;
}

/** Apart from the drawing, so that a change of target renders only this. */
function Gauges({ gauges, forecasts, sourceId, grid }: GaugesProps) {
  const { pressCompartment } = useBoxControls();
  const targetId = useHand(hand => hand.targetId);
  const spotlightId = useHand(hand => hand.spotlight?.compartmentId);
  const wouldChange = targetId !== null && targetId !== sourceId;

  return gauges.map((gauge, index) => {
    const { id } = gauge.compartment;
    const isIdleSource = id === sourceId && !wouldChange;
    return (
      <CompartmentGauge
        key={id}
        gauge={gauge}
        forecast={(!isIdleSource && forecasts?.[index]) || null}
        isPreviewing={wouldChange && (id === targetId || id === sourceId)}
        isOutlined={id === targetId || id === spotlightId}
        grid={grid}
        onPress={pressCompartment}
      />
    );
  });
}

interface BoxDrawingProps {
  shape: Shape;
  gauges: Gauge[];
  grid: Size;
  tracker: DragTracker;
}

export function BoxDrawing({ shape, gauges, grid, tracker }: BoxDrawingProps) {
  const { lift } = useBoxControls();
  const { gridRef } = tracker;
  const held = useHand(hand => hand.held);
  const source =
    held && gauges.find(gauge => holds(gauge, held.helping.placementId));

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
          <Gauges
            gauges={gauges}
            forecasts={
              held && gauges.map(gauge => forecastFor(gauge, held.helping))
            }
            sourceId={source?.compartment.id}
            grid={grid}
          />
        </Animated.View>
      </GestureDetector>
    </BoxOutline>
  );
}
