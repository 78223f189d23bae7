import { GRID } from '../../models/limits';
import type { GridRect } from '../../models/records';

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  left: number;
  top: number;
}

/** Where a rectangle of cells lies on a grid of this size, in points. */
export function frameOf(rect: GridRect, grid: Size, inset = 0): Frame {
  const cellWidth = grid.width / GRID.columns;
  const cellHeight = grid.height / GRID.rows;
  return {
    left: rect.gridX * cellWidth + inset,
    top: rect.gridY * cellHeight + inset,
    width: rect.gridW * cellWidth - 2 * inset,
    height: rect.gridH * cellHeight - 2 * inset,
  };
}
