import type { CatalogueService } from '@foyer/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '@/components/ui/Card';
import { Title } from '@/components/ui/Header';
import { IconChip } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { categoryLook } from '@/lib/constants/category-meta';
import { useAccount } from '@/lib/hooks/use-account';
import { formatDuration } from '@/lib/utils/format';

function Stat({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="shrink grow basis-auto gap-0.5 px-3.5 py-3">
      <Text variant="meta" tone="muted">
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
    </View>
  );
}

export function ServiceIntro({
  service,
  categoryIcon,
}: {
  service: CatalogueService;
  categoryIcon?: string;
}): ReactNode {
  const { name, summary, description, priceNote, durationMin, coverPhotoId } = service;
  const cutoff = useAccount().building.cancelCutoffHours;
  return (
    <>
      {coverPhotoId && (
        <Photo photo={{ id: coverPhotoId }} size="full" className="aspect-[5/2] rounded-lg" />
      )}
      <View className="flex-row items-center gap-3">
        {!coverPhotoId && <IconChip {...categoryLook(categoryIcon)} size="large" />}
        <Title title={name} subtitle={summary} />
      </View>
      <Card flush>
        {priceNote !== '' && (
          <>
            <Stat label="Price, settled by the building" value={priceNote} />
            <Divider />
          </>
        )}
        <View className="flex-row">
          <Stat label="Duration" value={formatDuration(durationMin)} />
          <View className="w-px bg-hairline" />
          <Stat
            label="Cancel or move"
            value={cutoff > 0 ? `Until ${cutoff} h before` : 'Until it starts'}
          />
        </View>
      </Card>
      {description !== '' && <Text className="mb-1">{description}</Text>}
    </>
  );
}
