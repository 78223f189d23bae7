import type { Id, Placement, PlanDay } from '../models/records';
import type { Plan } from '../models/tables';
import { cached, findById, groupBy } from '../utils/collections';
import type { CalendarDate } from '../utils/dates';
import { inPackingOrder } from './packingOrder';

/** Which box: one eater on one date. */
export interface BoxAddress {
  eaterId: Id;
  date: CalendarDate;
}

const boxesOf = cached((placements: readonly Placement[]) =>
  groupBy(placements, placement => placement.planDayId),
);

export function countBoxes(placements: readonly Placement[]): number {
  return boxesOf(placements).size;
}

export function findPlanDay(
  planDays: readonly PlanDay[],
  { eaterId, date }: BoxAddress,
): PlanDay | undefined {
  return planDays.find(day => day.eaterId === eaterId && day.date === date);
}

export function placementsAt(plan: Plan, address: BoxAddress): Placement[] {
  const planDay = findPlanDay(plan.planDays, address);
  const box = planDay && boxesOf(plan.placements).get(planDay.id);
  return inPackingOrder(box ?? []);
}

export function planWithin(plan: Plan, dates: readonly CalendarDate[]): Plan {
  const planDays = plan.planDays.filter(day => dates.includes(day.date));
  const placements = plan.placements.filter(({ planDayId }) =>
    findById(planDays, planDayId),
  );
  return { planDays, placements };
}
