import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Draws its children just after the rest of the screen, so that what is in view comes first. */
export const BelowTheFold = ({ children }: PropsWithChildren): ReactNode =>
  useDeferredValue(true, false) && children;
