import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Title } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/hooks/use-account';
import { useAttendees, useEvent } from '@/lib/hooks/use-community';
import { EventFacts, EventPlaces } from './EventParts';
import { Roster } from './Roster';

const Attendees = ({ id }: { id: string }): ReactNode => (
  <Roster title="Who is going" people={useAttendees(id)} />
);

export function EventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEvent(id);
  const isStaff = useAccount().user.role === 'staff';
  const edit = (): void => router.push(`/staff/edit-event?id=${id}`);

  return (
    <Screen
      query={query}
      actions={
        isStaff && query.data && <IconButton icon="edit" label="Edit event" onPress={edit} />
      }
    >
      <Loaded query={query}>
        {(event) => (
          <>
            <Title title={event.title} />
            <EventFacts event={event} />
            <Card flush>
              <EventPlaces event={event} />
            </Card>
            {event.description !== '' && (
              <Section title="About" icon="info">
                <Text selectable>{event.description}</Text>
              </Section>
            )}
            {isStaff && <Attendees id={id} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
