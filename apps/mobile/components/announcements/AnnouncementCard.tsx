import type { Announcement } from '@foyer/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconChip } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/lib/hooks/use-clock';
import { facts, relativeTime } from '@/lib/utils/format';

export const bylineOf = ({ pinned, publishedLocal }: Announcement, today: string): string =>
  facts(pinned && 'Pinned', relativeTime(publishedLocal, today));

export function AnnouncementCard({ announcement }: { announcement: Announcement }): ReactNode {
  const { id, title, body, photoId, pinned } = announcement;
  const today = useToday();
  return (
    <Card onPress={() => router.push(`/announcement/${id}`)} className="grow flex-row gap-3">
      <IconChip icon={pinned ? 'pin' : 'megaphone'} tone={pinned ? 'attention' : 'info'} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" numberOfLines={2}>
          {body}
        </Text>
        <Text variant="meta" tone="muted" className="mt-0.5">
          {bylineOf(announcement, today)}
        </Text>
      </View>
      {photoId && <Photo photo={{ id: photoId }} className="h-16 w-16 rounded-md" />}
    </Card>
  );
}
