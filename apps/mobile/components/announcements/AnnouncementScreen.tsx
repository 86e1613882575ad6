import type { Announcement } from '@foyer/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Card, RowGroup } from '@/components/ui/Card';
import { Title } from '@/components/ui/Header';
import { Photo } from '@/components/ui/Photo';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/hooks/use-account';
import { setPinned, useAnnouncement, withdrawAnnouncement } from '@/lib/hooks/use-announcements';
import { useToday } from '@/lib/hooks/use-clock';
import { goBack } from '@/lib/hooks/use-leave';
import { askToConfirm } from '@/lib/stores/overlay-store';
import { bylineOf } from './AnnouncementCard';

function Picture({ id }: { id: string }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap aria-label="Open image" onPress={() => setOpen(true)}>
        <Photo photo={{ id }} size="full" className="aspect-[16/9] rounded-lg" />
      </Tap>
      {open && <PhotoViewer photos={[{ id }]} first={0} onClose={() => setOpen(false)} />}
    </>
  );
}

function StaffActions({ id, pinned }: Announcement): ReactNode {
  const confirmWithdrawal = (): void =>
    askToConfirm({
      title: 'Withdraw this announcement?',
      message: "Residents will no longer see it. This can't be undone.",
      confirmLabel: 'Withdraw',
      destructive: true,
      onConfirm: () => withdrawAnnouncement(id).then(goBack),
    });
  return (
    <RowGroup>
      <Row
        icon="pin"
        label={pinned ? 'Unpin' : 'Pin to Home'}
        trailing={false}
        onPress={() => setPinned(id, !pinned)}
      />
      <Row destructive icon="trash" label="Withdraw" onPress={confirmWithdrawal} />
    </RowGroup>
  );
}

export function AnnouncementScreen(): ReactNode {
  const query = useAnnouncement(useLocalSearchParams<{ id: string }>().id);
  const isStaff = useAccount().user.role === 'staff';
  const today = useToday();
  return (
    <Screen query={query}>
      <Loaded query={query}>
        {(announcement) => (
          <>
            <Title title={announcement.title} subtitle={bylineOf(announcement, today)} />
            {announcement.photoId && <Picture id={announcement.photoId} />}
            <Card>
              <Text selectable>{announcement.body}</Text>
            </Card>
            {isStaff && <StaffActions {...announcement} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
