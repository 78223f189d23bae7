import type { Id, Placement } from '../models/records';
import type { RowChange } from '../models/tables';
import { groupBy, sortBy } from '../utils/collections';
import { diffRows } from './changes';

interface PackedPlacement extends Placement {
  compartmentId: Id;
  packOrder: number;
}

export function isPacked(placement: Placement): placement is PackedPlacement {
  return placement.compartmentId !== null;
}

/** Packed dishes by their number, then those that need a place. */
export function inPackingOrder(box: readonly Placement[]): Placement[] {
  return sortBy(
    box,
    placement => placement.packOrder ?? Infinity,
    placement => placement.dropOrder,
  );
}

/** Numbers one box's packed dishes 1..n, in the order given. */
export function numbered(box: readonly Placement[]): Placement[] {
  let count = 0;
  return box.map(placement => ({
    ...placement,
    packOrder: isPacked(placement) ? ++count : null,
  }));
}

/** Rewrites or drops (null) placements in many boxes, and renumbers each. */
export function reviseBoxes(
  placements: readonly Placement[],
  revise: (placement: Placement) => Placement | null,
): RowChange<Placement> {
  const boxes = groupBy(placements, placement => placement.planDayId);
  const revised = [...boxes.values()].flatMap(box =>
    numbered(inPackingOrder(box).flatMap(placement => revise(placement) ?? [])),
  );
  return diffRows(placements, revised);
}
