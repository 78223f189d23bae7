import { EmptyState } from '../common/EmptyState';

interface NoPeopleProps {
  onAdd: () => void;
}

export function NoPeople({ onAdd }: NoPeopleProps) {
  return (
    <EmptyState
      icon="users"
      title="No one to pack for yet"
      message="Each person has their own box, portion size and row in the week."
      actionLabel="Add someone you pack for"
      onAction={onAdd}
    />
  );
}
