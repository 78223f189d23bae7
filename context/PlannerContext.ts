import { createContext, use, useState } from 'react';
import { useStore } from 'zustand';
import type { Planner } from './planner';
import type { PlannerState } from './plannerState';

export const PlannerContext = createContext<Planner | null>(null);

export function usePlanner(): Planner {
  const planner = use(PlannerContext);
  if (!planner) throw new Error('usePlanner needs a PlannerContext');
  return planner;
}

/** Renders again only when the selected part changes. */
export function usePlannerState<Part>(select: (state: PlannerState) => Part) {
  return useStore(usePlanner().store, select);
}

/** The whole state, held still while a costly screen is out of view. */
export function usePlannerStateWhile(isInView: boolean): PlannerState {
  const [lastSeen, setLastSeen] = useState(usePlanner().store.getState);
  const state = usePlannerState(latest => (isInView ? latest : lastSeen));
  if (state !== lastSeen) setLastSeen(state);
  return state;
}
