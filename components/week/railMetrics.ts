import type { ScaledSize } from 'react-native';
import type { RailRow } from '../../data/weekRail';
import { DAYS_IN_WEEK } from '../../data/weeks';
import { COLUMN_WIDTH } from '../../styles/layout';

export const NAMES_WIDTH = 72;
export const RAIL_GAP = 8;
export const CELL_PADDING = 6;
export const CHIP_GAP = 4;

const MIN_ROW_HEIGHT = 96;

/** Sizes are worked out, not measured, so names and cells line up at once. */
export function railMetrics(
  { width, fontScale }: ScaledSize,
  openingColumn: number,
) {
  const chipHeight = 8 + 19 * fontScale;
  const columnWidth = 128 * Math.max(fontScale, 1);
  const stride = columnWidth + RAIL_GAP;
  const columnsInView = (Math.min(width, COLUMN_WIDTH) - NAMES_WIDTH) / stride;
  // Near the week's end, the rail cannot scroll as far as it is asked to.
  const leftEdge = Math.min(openingColumn, DAYS_IN_WEEK - columnsInView);
  return {
    chipHeight,
    columnWidth,
    openingX: openingColumn * stride,
    opensInView: (column: number) =>
      column + 1 > leftEdge && column < leftEdge + columnsInView,
    rowHeight({ cells }: RailRow) {
      const lines = cells.map(
        cell => cell.chips.length + (cell.overPercent === null ? 0 : 1),
      );
      const content = Math.max(...lines) * (chipHeight + CHIP_GAP) - CHIP_GAP;
      return Math.max(content + 2 * CELL_PADDING, MIN_ROW_HEIGHT * fontScale);
    },
  };
}

export type RailMetrics = ReturnType<typeof railMetrics>;
