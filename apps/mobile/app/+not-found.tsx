import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Missing } from '@/components/ui/States';

export default function NotFound(): ReactNode {
  return (
    <Screen>
      <Missing />
    </Screen>
  );
}
