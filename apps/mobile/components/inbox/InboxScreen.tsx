import type { Notification, RecordType } from '@foyer/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconChip } from '@/components/ui/Icon';
import { UnreadDot } from '@/components/ui/Pill';
import { ListScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { kindMeta } from '@/lib/constants/request-meta';
import { useToday } from '@/lib/hooks/use-clock';
import { markAllRead, openNotification, useInbox } from '@/lib/hooks/use-inbox';
import type { IconName } from '@/lib/theme/icons';
import type { Tone } from '@/lib/theme/tokens';
import { relativeTime } from '@/lib/utils/format';

const looks: Record<RecordType, { icon: IconName; tone: Tone }> = {
  ...kindMeta,
  event: { icon: 'people', tone: 'good' },
  announcement: { icon: 'megaphone', tone: 'info' },
};

function InboxItem({ notification }: { notification: Notification }): ReactNode {
  const { title, body, recordType, readAt, atLocal } = notification;
  const { icon, tone } = looks[recordType ?? 'announcement'];
  const today = useToday();
  return (
    <Card onPress={() => openNotification(notification)} className="flex-row gap-3">
      <IconChip icon={icon} tone={readAt ? 'muted' : tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone={readAt ? 'muted' : 'ink'} numberOfLines={3}>
          {body}
        </Text>
        <Text variant="meta" tone="muted" className="mt-0.5">
          {relativeTime(atLocal, today)}
        </Text>
      </View>
      <View className="pt-1.5">{!readAt && <UnreadDot />}</View>
    </Card>
  );
}

export function InboxScreen(): ReactNode {
  const inbox = useInbox();
  const unread = inbox.firstPage?.unreadCount ?? 0;
  return (
    <ListScreen
      title="Inbox"
      subtitle={unread > 0 ? `${unread} unread` : 'Updates from your building'}
      actions={
        unread > 0 && <IconButton icon="check" label="Mark all as read" onPress={markAllRead} />
      }
      query={inbox}
      renderItem={(notification) => <InboxItem notification={notification} />}
      empty={{
        icon: 'inbox',
        title: 'Nothing here yet',
        message: 'News of your requests, events and announcements arrives here.',
      }}
    />
  );
}
