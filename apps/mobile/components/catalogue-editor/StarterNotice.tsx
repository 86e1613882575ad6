import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { addStarterCatalogue } from '@/lib/hooks/use-catalogue-editing';
import { showSuccess } from '@/lib/stores/overlay-store';

/** Offers the starter catalogue, for as long as the building has no catalogue at all. */
export function StarterNotice(): ReactNode {
  if (useCatalogue().data?.categories.length !== 0) return null;
  return (
    <Notice
      tone="brand"
      icon="bell"
      title="Residents have nothing to book yet"
      message="Start with cleaning, vehicle care, pets, wellbeing, social and everyday help. You can change all of it afterwards."
    >
      <Button
        compact
        needsServer
        label="Add Starter Catalogue"
        onPress={() => addStarterCatalogue().then(() => showSuccess('Starter catalogue added'))}
      />
    </Notice>
  );
}
