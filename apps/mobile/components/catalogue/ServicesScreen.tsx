import type { Catalogue } from '@foyer/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Caption, Card, Grid } from '@/components/ui/Card';
import { IconChip } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { Empty, Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { categoryLook } from '@/lib/constants/category-meta';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { counted } from '@/lib/utils/format';
import { BookAgain } from './BookAgain';
import { searchServices } from './search';
import { ServiceCards } from './ServiceCard';

function Categories({ catalogue: { categories, services } }: { catalogue: Catalogue }): ReactNode {
  if (categories.length === 0) {
    return (
      <Empty
        icon="bell"
        title="No services yet"
        message="The concierge hasn't added any. They will appear here."
      />
    );
  }
  return (
    <>
      <BookAgain most={2} />
      <Caption>Categories</Caption>
      <Grid columns={2}>
        {categories.map(({ id, name, icon }) => (
          <Card key={id} onPress={() => router.push(`/resident/category/${id}`)} className="grow">
            <IconChip {...categoryLook(icon)} />
            <Text variant="strong" className="mt-3">
              {name}
            </Text>
            <Text variant="meta" tone="muted" className="mt-0.5">
              {counted(services.filter(({ categoryId }) => categoryId === id).length, 'service')}
            </Text>
          </Card>
        ))}
      </Grid>
    </>
  );
}

function Matches({ catalogue, search }: { catalogue: Catalogue; search: string }): ReactNode {
  const matches = searchServices(catalogue, search);
  if (matches.length === 0) {
    return (
      <Empty
        icon="search"
        title={`Nothing for “${search}”`}
        message="Try a shorter word, or clear the search to browse by category."
      />
    );
  }
  return (
    <>
      <Caption>{counted(matches.length, 'match', 'matches')}</Caption>
      <ServiceCards catalogue={catalogue} services={matches} />
    </>
  );
}

export function ServicesScreen(): ReactNode {
  const query = useCatalogue();
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  return (
    <Screen title="Services" subtitle="What the concierge can arrange" query={query}>
      <SearchBox label="Search services" value={typed} onChange={setTyped} />
      <Loaded query={query}>
        {(catalogue) =>
          search ? (
            <Matches catalogue={catalogue} search={search} />
          ) : (
            <Categories catalogue={catalogue} />
          )
        }
      </Loaded>
    </Screen>
  );
}
