import type { RailRow } from '../../data/weekRail';

export const NAMES_WIDTH = 72;
export const RAIL_GAP = 8;
export const CELL_PADDING = 6;
export const CHIP_GAP = 4;

const MIN_ROW_HEIGHT = 96;

/** Sizes are worked out, not measured, so names and cells line up at once. */
export function railMetrics(fontScale: number) {
  const chipHeight = 8 + 19 * fontScale;
  return {
    chipHeight,
    columnWidth: 128 * Math.max(fontScale, 1),
    rowHeight({ cells }: RailRow) {
      const lines = cells.map(
        cell => cell.chips.length + (cell.overPercent === null ? 0 : 1),
      );
      const content = Math.max(...lines) * (chipHeight + CHIP_GAP) - CHIP_GAP;
      return Math.max(content + 2 * CELL_PADDING, MIN_ROW_HEIGHT * fontScale);
    },
  };
}
