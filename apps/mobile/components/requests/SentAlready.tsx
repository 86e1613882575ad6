import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

/** Stands above Submit when `useCreate` finds that this draft was sent before it was edited. */
export function SentAlready({ id }: { id: string | undefined }): ReactNode {
  if (!id) return null;
  return (
    <Notice
      tone="attention"
      title="Your first try did reach the concierge"
      message="Your later edits are not in it. Sending again makes a second request."
    >
      <Button
        compact
        look="outline"
        label="View the First"
        onPress={() => router.push(`/request/${id}`)}
      />
    </Notice>
  );
}
