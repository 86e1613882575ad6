import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { usePalette } from '@/lib/theme/use-palette';

/** A stack whose screens draw their own headers. */
export function AppStack({ children }: PropsWithChildren): ReactNode {
  const contentStyle = { backgroundColor: usePalette().page };
  return <Stack screenOptions={{ headerShown: false, contentStyle }}>{children}</Stack>;
}
