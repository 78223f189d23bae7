import { EmptyState } from '../common/EmptyState';

interface EmptyLarderProps {
  onNewDish: () => void;
}

export function EmptyLarder({ onNewDish }: EmptyLarderProps) {
  return (
    <EmptyState
      icon="book-open"
      title="Your larder is empty"
      message="A name and the room one portion takes are enough to start."
      actionLabel="Add a dish you actually make"
      onAction={onNewDish}
    />
  );
}
