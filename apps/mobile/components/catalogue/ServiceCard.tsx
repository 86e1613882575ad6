import type { Catalogue, CatalogueService } from '@foyer/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider, IconLine } from '@/components/ui/Card';
import { IconChip } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { categoryIconOf, categoryLook } from '@/lib/constants/category-meta';
import { useToday } from '@/lib/hooks/use-clock';
import type { PhotoRef } from '@/lib/hooks/use-photo-source';
import { facts, formatDuration, relativeTime } from '@/lib/utils/format';

export const nextFreeLine = (
  { nextFree }: Pick<CatalogueService, 'nextFree'>,
  today: string,
): string => (nextFree ? `Next: ${relativeTime(nextFree, today)}` : 'No free times');

interface Props {
  service: Pick<
    CatalogueService,
    'name' | 'summary' | 'priceNote' | 'durationMin' | 'coverPhotoId' | 'nextFree'
  >;
  categoryIcon: string | undefined;
  /** In place of the stored cover, for the editor's preview. */
  cover?: PhotoRef;
  onPress?: () => void;
}

export function ServiceCard({ service, categoryIcon, cover, onPress }: Props): ReactNode {
  const today = useToday();
  const photo = cover ?? (service.coverPhotoId ? { id: service.coverPhotoId } : undefined);
  return (
    <Card onPress={onPress} className="gap-3">
      <View className="flex-row items-center gap-3">
        {photo ? (
          <Photo photo={photo} className="h-14 w-14 rounded-xl" />
        ) : (
          <IconChip {...categoryLook(categoryIcon)} size="large" />
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{service.name}</Text>
          {service.summary ? (
            <Text variant="small" tone="muted" numberOfLines={3}>
              {service.summary}
            </Text>
          ) : null}
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <IconLine icon="clock">
          {facts(formatDuration(service.durationMin), service.priceNote)}
        </IconLine>
        <Text variant="tag" tone={service.nextFree ? 'brand' : 'muted'}>
          {nextFreeLine(service, today)}
        </Text>
      </View>
    </Card>
  );
}

export const openService = (id: string): void => router.push(`/service/${id}`);

/** Cards that each open their booking form. */
export const ServiceCards = ({
  catalogue,
  services,
}: {
  catalogue: Catalogue;
  services: CatalogueService[];
}): ReactNode =>
  services.map((service) => (
    <ServiceCard
      key={service.id}
      service={service}
      categoryIcon={categoryIconOf(catalogue, service)}
      onPress={() => openService(service.id)}
    />
  ));
