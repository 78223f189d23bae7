import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { BoxControls } from './boxControls';
import type { Hand } from './hand';

export const BoxContext = createContext<BoxControls | null>(null);

export function useBoxControls(): BoxControls {
  const controls = use(BoxContext);
  if (!controls) throw new Error('useBoxControls needs a BoxContext');
  return controls;
}

export function useHand<Part>(select: (hand: Hand) => Part): Part {
  return useStore(useBoxControls().hand, select);
}
