import type { CatalogueService, Category } from '@foyer/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Caption, RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { restore } from './archiving';
import { CategoryDialog } from './CategoryDialog';
import { CategoryGroup } from './CategoryGroup';
import { StarterNotice } from './StarterNotice';

function Archived({
  services,
  categories,
}: {
  services: CatalogueService[];
  categories: Category[];
}): ReactNode {
  const archived = services.filter(({ active }) => !active);
  if (archived.length === 0) return null;
  return (
    <>
      <Caption>Archived</Caption>
      <RowGroup>
        {archived.map((service) => (
          <Row
            key={service.id}
            icon="archive"
            label={service.name}
            description={categories.find(({ id }) => id === service.categoryId)?.name}
            trailing={
              <Button
                compact
                needsServer
                look="outline"
                label="Restore"
                spokenLabel={`Restore ${service.name}`}
                onPress={() => restore(service)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export function CatalogueScreen(): ReactNode {
  const query = useCatalogue();
  const [editing, setEditing] = useState<{ category?: Category }>();
  return (
    <Screen
      title="Catalogue"
      subtitle="In the order that residents see it"
      actions={<Button compact icon="plus" label="New Category" onPress={() => setEditing({})} />}
      query={query}
    >
      <StarterNotice />
      <Loaded query={query}>
        {({ categories, services }) => (
          <>
            {categories.map((category) => (
              <CategoryGroup
                key={category.id}
                category={category}
                order={categories.map(({ id }) => id)}
                services={services.filter(({ categoryId }) => categoryId === category.id)}
                onEdit={() => setEditing({ category })}
              />
            ))}
            <Archived {...{ services, categories }} />
          </>
        )}
      </Loaded>
      {editing && <CategoryDialog {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
