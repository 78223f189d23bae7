import { useEffect, useEffectEvent, useState } from 'react';
import type { Id, Recipe } from '../models/records';
import { FAILED, tryLoad } from '../utils/device/toasts';
import { loadRecipe } from './actions/dishActions';
import { usePlanner } from './PlannerContext';

/** A dish's ingredients and steps, or null while they load. */
export function useRecipe(dishId: Id, onFailure: () => void): Recipe | null {
  const planner = usePlanner();
  const [recipe, setRecipe] = useState<Recipe | null>(null);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    tryLoad(loadRecipe(planner, dishId)).then(loaded =>
      loaded === FAILED ? fail() : setRecipe(loaded),
    );
  }, [planner, dishId]);

  return recipe;
}
