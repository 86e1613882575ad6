import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { anyMisfits, useMisfits } from '@/lib/hooks/use-desk';
import { counted } from '@/lib/utils/format';

export const openReview = (): void => router.push('/staff/review');

/** After a save, opens the bookings that no longer fit, if there are any. */
export async function reviewIfNeeded(): Promise<void> {
  // The save stands if this check fails, and the Queue's notice will tell of them.
  if (await anyMisfits().catch(() => false)) openReview();
}

/** "3 bookings no longer fit", or nothing when they all do. */
export function useMisfitSummary(): string | undefined {
  const { data = [], hasMore } = useMisfits();
  if (data.length === 0) return undefined;
  const count = counted(data.length, 'booking no longer fits', 'bookings no longer fit');
  return hasMore ? `Over ${count}` : count;
}

export function ReviewNotice(): ReactNode {
  const summary = useMisfitSummary();
  return (
    summary && (
      <Card flush needsAttention>
        <Row
          icon="alert"
          tone="attention"
          label={summary}
          description="Keep, move or cancel"
          onPress={openReview}
        />
      </Card>
    )
  );
}
