import { QueueFilter } from '@foyer/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StarterNotice } from '@/components/catalogue-editor/StarterNotice';
import { IconButton } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { ListScreen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import type { EmptyProps } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/hooks/use-account';
import { useDebounced } from '@/lib/hooks/use-debounced';
import { useQueue } from '@/lib/hooks/use-desk';
import { QueueCard } from './QueueCard';
import { ReviewNotice } from './ReviewNotice';

const filters: Record<QueueFilter, { label: string; whenEmpty: string }> = {
  all: { label: 'All', whenEmpty: 'New requests appear here as residents send them.' },
  needs_action: { label: 'Needs action', whenEmpty: 'Nothing is waiting for the desk.' },
  unread: { label: 'Unread', whenEmpty: 'Every message has been read.' },
  booking: { label: 'Bookings', whenEmpty: 'No bookings are open.' },
  lift: { label: 'Lift', whenEmpty: 'No lift reservations are open.' },
  issue: { label: 'Issues', whenEmpty: 'No issues are open.' },
};

const emptyState = (filter: QueueFilter, search: string): EmptyProps =>
  search
    ? {
        icon: 'search',
        title: `Nothing for “${search}”`,
        message: "Try a unit, a resident's name or a whole reference.",
      }
    : { icon: 'check', tone: 'good', title: 'All clear', message: filters[filter].whenEmpty };

export function QueueScreen(): ReactNode {
  const { building } = useAccount();
  const [filter, setFilter] = useState<QueueFilter>('all');
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const queue = useQueue(search ? 'all' : filter, search);
  // The counts stay on the chips while another filter's first page loads.
  const counts = useQueue('all', '').firstPage?.counts;

  return (
    <ListScreen
      title="Queue"
      subtitle={building.name}
      actions={
        <IconButton
          look="primary"
          icon="plus"
          label="Book for a resident"
          onPress={() => router.push('/staff/book')}
        />
      }
      query={queue}
      renderItem={(request) => <QueueCard request={request} />}
      empty={emptyState(filter, search)}
    >
      <StarterNotice />
      <ReviewNotice />
      <SearchBox label="Search unit, name or reference" value={typed} onChange={setTyped} />
      {search ? (
        <Text variant="small" tone="muted">
          Open and closed requests, newest first
        </Text>
      ) : (
        <Chips
          label="Show"
          options={QueueFilter.options.map((value) => ({
            value,
            label: filters[value].label,
            count: counts?.[value],
          }))}
          value={filter}
          onChange={setFilter}
        />
      )}
    </ListScreen>
  );
}
