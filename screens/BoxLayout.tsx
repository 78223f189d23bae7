import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { BoxContext } from '../components/box/BoxContext';
import { createBoxControls } from '../components/box/boxControls';
import { BoxWorkspace } from '../components/box/BoxWorkspace';
import { BackHeader } from '../components/common/BackHeader';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { showWeekOf } from '../context/actions/weekActions';
import { usePlanner, usePlannerState } from '../context/PlannerContext';
import { buildBoxView } from '../data/boxView';
import type { StackProps } from '../navigation/routes';
import { formatDate, shiftDate } from '../utils/dates';
import { FAILED, tryLoad } from '../utils/device/toasts';

export function BoxLayout({ navigation, route }: StackProps<'BoxLayout'>) {
  const { eaterId, date } = route.params;
  const planner = usePlanner();
  const household = usePlannerState(state => state.household);
  const plan = usePlannerState(state => state.plan);
  const startsOn = usePlannerState(state => state.settings.weekStartsOn);
  const view = buildBoxView(household, plan, { eaterId, date }, startsOn);

  // New for each day, which is what clears Undo.
  const controls = useMemo(
    () => createBoxControls(planner, { eaterId, date }),
    [planner, eaterId, date],
  );
  const canUndo = useStore(
    controls.history,
    ({ snapshots }) => snapshots.length > 0,
  );
  useEffect(
    () => navigation.addListener('blur', controls.putBack),
    [navigation, controls],
  );

  async function turnDay(by: number) {
    const next = shiftDate(date, by);
    const loaded = await tryLoad(showWeekOf(planner, next));
    if (loaded !== FAILED) navigation.setParams({ date: next });
  }

  return (
    <Screen padsBottom={false}>
      <BackHeader
        title={view.eater.name}
        titleSuffix={formatDate(date, 'short')}
        subtitle={view.format.name}
        subtitleSuffix={`scale ${view.eater.portionScale}`}
      >
        <IconButton
          icon="chevron-left"
          label="Previous day"
          onPress={() => turnDay(-1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next day"
          onPress={() => turnDay(1)}
        />
        <IconButton
          icon="rotate-ccw"
          size={20}
          label="Undo"
          disabled={!canUndo}
          onPress={controls.undo}
        />
      </BackHeader>
      <BoxContext value={controls}>
        <BoxWorkspace
          view={view}
          onOpenPrepSheet={dishId =>
            navigation.navigate('PrepSheet', { dishId, date })
          }
          onNewDish={dishId => navigation.navigate('DishEditor', { dishId })}
        />
      </BoxContext>
    </Screen>
  );
}
