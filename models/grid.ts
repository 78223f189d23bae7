import { GRID } from './limits';
import type { GridRect } from './records';

export function fitsGrid({ gridX, gridY, gridW, gridH }: GridRect): boolean {
  return (
    Math.min(gridX, gridY) >= 0 &&
    Math.min(gridW, gridH) >= 1 &&
    gridX + gridW <= GRID.columns &&
    gridY + gridH <= GRID.rows
  );
}

export function overlaps(a: GridRect, b: GridRect): boolean {
  return (
    a.gridX < b.gridX + b.gridW &&
    b.gridX < a.gridX + a.gridW &&
    a.gridY < b.gridY + b.gridH &&
    b.gridY < a.gridY + a.gridH
  );
}
