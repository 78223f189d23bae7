import { createContext, use, useSyncExternalStore } from 'react';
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

const ignoreChanges = () => () => {};

/** The whole state, for a costly screen that can catch up when it is next seen. */
export function usePlannerStateWhile(isInView: boolean): PlannerState {
  const { subscribe, getState } = usePlanner().store;
  return useSyncExternalStore(isInView ? subscribe : ignoreChanges, getState);
}
