import { createStore } from 'zustand/vanilla';
import { applyBoxEdit, type BoxEdit } from '../../data/boxEdits';
import type { BoxAddress } from '../../data/plan';
import type { Placement } from '../../models/records';
import type { Planner } from '../planner';
import { rewriteBox } from './boxActions';

/** Edits one box, with a stack of snapshots that moves only on commit. */
export function createBoxHistory(planner: Planner, address: BoxAddress) {
  const store = createStore(() => ({ snapshots: [] as Placement[][] }));

  return {
    store,

    edit: (edit: BoxEdit) =>
      planner.enqueue(async () => {
        const saved = await rewriteBox(planner, address, (box, planDayId) =>
          applyBoxEdit(box, planDayId, edit),
        );
        if (saved) {
          const { snapshots } = store.getState();
          store.setState({ snapshots: [...snapshots, saved.before] });
        }
        return saved;
      }),

    undo: () =>
      planner.enqueue(async () => {
        const { snapshots } = store.getState();
        const snapshot = snapshots.at(-1);
        if (!snapshot) return null;
        const saved = await rewriteBox(planner, address, () => snapshot);
        store.setState({ snapshots: snapshots.slice(0, -1) });
        return saved;
      }),
  };
}
