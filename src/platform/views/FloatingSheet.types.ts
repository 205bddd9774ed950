import type { ReactNode } from 'react';

export const SLIDE_MS = 180;

export type FloatingSheetProps = {
  bottomInset: number;
  sideInset: number;
  children: ReactNode;
};
