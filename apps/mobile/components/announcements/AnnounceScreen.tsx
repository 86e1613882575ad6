import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { ListScreen } from '@/components/ui/Screen';
import { useAnnouncements } from '@/lib/hooks/use-announcements';
import { AnnouncementCard } from './AnnouncementCard';

const write = (): void => router.push('/staff/new-announcement');

export function AnnounceScreen(): ReactNode {
  return (
    <ListScreen
      title="Announce"
      subtitle="News for every resident"
      actions={<IconButton look="primary" icon="plus" label="New announcement" onPress={write} />}
      query={useAnnouncements()}
      renderItem={(announcement) => <AnnouncementCard announcement={announcement} />}
      empty={{
        icon: 'megaphone',
        title: 'No announcements yet',
        message: "They appear on every resident's Home and in their Inbox.",
        action: { label: 'Write One', onPress: write },
      }}
    />
  );
}
