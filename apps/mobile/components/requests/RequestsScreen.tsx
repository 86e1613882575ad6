import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Segments } from '@/components/ui/Chips';
import { ListScreen } from '@/components/ui/Screen';
import type { EmptyProps } from '@/components/ui/States';
import { useRequests } from '@/lib/hooks/use-requests';
import { RequestCard } from './RequestCard';

type Filter = 'open' | 'closed';

const whenEmpty: Record<Filter, EmptyProps> = {
  open: {
    icon: 'list',
    title: 'Nothing open',
    message: 'Bookings, lift reservations and issues stay here until they are done.',
    action: { label: 'Browse Services', onPress: () => router.navigate('/resident/services') },
  },
  closed: {
    icon: 'archive',
    title: 'No history yet',
    message: 'Finished and cancelled requests are kept here.',
  },
};

export function RequestsScreen(): ReactNode {
  const [filter, setFilter] = useState<Filter>('open');
  return (
    <ListScreen
      title="Requests"
      subtitle="Bookings, lift and issues"
      query={useRequests(filter)}
      renderItem={(request) => <RequestCard request={request} />}
      empty={whenEmpty[filter]}
    >
      <Segments<Filter>
        label="Show"
        options={[
          { value: 'open', label: 'Open' },
          { value: 'closed', label: 'Closed' },
        ]}
        value={filter}
        onChange={setFilter}
      />
    </ListScreen>
  );
}
