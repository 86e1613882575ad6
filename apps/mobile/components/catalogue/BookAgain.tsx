import type { ReactNode } from 'react';
import { Caption, RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { categoryIconOf, categoryLook } from '@/lib/constants/category-meta';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { useToday } from '@/lib/hooks/use-clock';
import { nextFreeLine, openService } from './ServiceCard';

/** The services that the household booked last. Draws nothing without history. */
export function BookAgain({ most }: { most: number }): ReactNode {
  const { data: catalogue } = useCatalogue();
  const today = useToday();
  const recent = catalogue?.recentServiceIds
    .flatMap((recentId) => catalogue.services.filter(({ id }) => id === recentId))
    .slice(0, most);
  if (!catalogue || !recent?.length) return null;

  return (
    <>
      <Caption>Book again</Caption>
      <RowGroup>
        {recent.map((service) => (
          <Row
            key={service.id}
            {...categoryLook(categoryIconOf(catalogue, service))}
            label={service.name}
            description={nextFreeLine(service, today)}
            onPress={() => openService(service.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
