import type { CommunityEvent, Group } from '@foyer/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { IconChip } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/hooks/use-account';
import { joinGroup, leaveGroup } from '@/lib/hooks/use-community';
import { counted, facts } from '@/lib/utils/format';
import { EventFacts, EventPlaces } from './EventParts';

export function EventCard({ event }: { event: CommunityEvent }): ReactNode {
  return (
    <Card flush>
      <Tap
        onPress={() => router.push(`/event/${event.id}`)}
        className="flex-row gap-3 px-3.5 pb-2.5 pt-3.5"
      >
        <IconChip icon="confetti" tone="good" />
        <View className="flex-1 gap-1">
          <Text variant="strong">{event.title}</Text>
          <EventFacts event={event} />
        </View>
      </Tap>
      <Divider />
      <EventPlaces event={event} />
    </Card>
  );
}

export function GroupCard({ group }: { group: Group }): ReactNode {
  const { id, name, description, memberCount, isMember } = group;
  const isStaff = useAccount().user.role === 'staff';
  const action = isStaff
    ? { label: 'Manage', onPress: () => router.push(`/staff/edit-group?id=${id}`) }
    : {
        label: isMember ? 'Leave' : 'Join',
        onPress: () => (isMember ? leaveGroup(id) : joinGroup(id)),
        needsServer: true,
      };
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconChip icon="people" />
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="meta" tone="muted">
            {facts(counted(memberCount, 'member'), isMember && 'Joined')}
          </Text>
        </View>
        <Button
          compact
          look={isStaff || isMember ? 'outline' : 'primary'}
          spokenLabel={`${action.label}: ${name}`}
          {...action}
        />
      </View>
      {description !== '' && (
        <Text variant="small" tone="muted">
          {description}
        </Text>
      )}
    </Card>
  );
}
