import type { CommunityEvent, Group } from '@foyer/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Segments, type Option } from '@/components/ui/Chips';
import { ListScreen } from '@/components/ui/Screen';
import { useAccount } from '@/lib/hooks/use-account';
import { useEvents, useGroups } from '@/lib/hooks/use-community';
import { EventCard, GroupCard } from './CommunityCards';

type Kind = 'event' | 'group';

const kinds: Option<Kind>[] = [
  { value: 'event', label: 'Events' },
  { value: 'group', label: 'Groups' },
];

export function CommunityScreen(): ReactNode {
  const isStaff = useAccount().user.role === 'staff';
  const [kind, setKind] = useState<Kind>('event');
  const lists = { event: useEvents(), group: useGroups() };
  const create = (): void => router.push(`/staff/edit-${kind}`);

  return (
    <ListScreen<CommunityEvent | Group>
      title="Community"
      subtitle="Events and groups in the building"
      actions={
        isStaff && <IconButton look="primary" icon="plus" label={`New ${kind}`} onPress={create} />
      }
      query={lists[kind]}
      renderItem={(item) =>
        'venue' in item ? <EventCard event={item} /> : <GroupCard group={item} />
      }
      empty={{
        icon: kind === 'event' ? 'confetti' : 'people',
        title: kind === 'event' ? 'No events coming up' : 'No groups yet',
        message: isStaff
          ? 'Residents can join as soon as you add one.'
          : 'They appear here when the concierge adds them.',
        action: isStaff ? { label: 'Add One', onPress: create } : undefined,
      }}
    >
      <Segments label="Show" options={kinds} value={kind} onChange={setKind} />
    </ListScreen>
  );
}
