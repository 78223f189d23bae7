import { EmptyState } from '../common/EmptyState';

const NO_DISHES = {
  tab: 'Week',
  title: 'Plan dishes for this week first',
  message:
    'Their ingredients are added up here. You can also add items of your own.',
} as const;

const NO_INGREDIENTS = {
  tab: 'Larder',
  title: 'No ingredients to buy',
  message:
    "This week's dishes list none. Add some to a dish, or add items of your own.",
} as const;

interface EmptyListProps {
  hasDishes: boolean;
  onGoTo: (tab: 'Week' | 'Larder') => void;
}

export function EmptyList({ hasDishes, onGoTo }: EmptyListProps) {
  const { tab, ...words } = hasDishes ? NO_INGREDIENTS : NO_DISHES;
  return (
    <EmptyState
      icon="shopping-cart"
      {...words}
      actionLabel={`Go to ${tab}`}
      onAction={() => onGoTo(tab)}
    />
  );
}
