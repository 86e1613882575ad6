import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Loaded, Missing } from '@/components/ui/States';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { counted } from '@/lib/utils/format';
import { ServiceCards } from './ServiceCard';

export function CategoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCatalogue();
  const category = query.data?.categories.find((candidate) => candidate.id === id);
  const services = query.data?.services.filter(({ categoryId }) => categoryId === id) ?? [];
  return (
    <Screen title={category?.name} subtitle={counted(services.length, 'service')} query={query}>
      <Loaded query={query}>
        {(catalogue) =>
          category ? <ServiceCards catalogue={catalogue} services={services} /> : <Missing />
        }
      </Loaded>
    </Screen>
  );
}
