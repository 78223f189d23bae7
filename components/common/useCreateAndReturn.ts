import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { usePlanner } from '../../context/PlannerContext';
import type { Id } from '../../models/records';
import { findById } from '../../utils/collections';

/**
 * Opens an editor on a fresh id. If a record has that id when this screen is
 * back in front, it was saved, so editors need not know who called them.
 */
export function useCreateAndReturn(
  table: 'dishes' | 'formats',
  openEditor: (id: Id) => void,
  onCreated: (id: Id) => void,
): () => void {
  const navigation = useNavigation();
  const { store, newId } = usePlanner();
  const awaitedId = useRef<Id | null>(null);

  const onReturn = useEffectEvent(() => {
    const id = awaitedId.current;
    awaitedId.current = null;
    const rows: { id: Id }[] = store.getState().household[table];
    if (id && findById(rows, id)) onCreated(id);
  });
  useEffect(
    () => navigation.addListener('focus', () => onReturn()),
    [navigation],
  );

  return () => {
    awaitedId.current = newId();
    openEditor(awaitedId.current);
  };
}
