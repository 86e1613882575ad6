import type { Attendee, Member } from '@foyer/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Caption, RowGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Avatar, Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Loaded } from '@/components/ui/States';
import type { Paged } from '@/lib/hooks/use-paged';
import { unitName } from '@/lib/utils/format';

interface Props {
  title: string;
  people: Paged<Member & Partial<Attendee>>;
}

/** Who has joined an event or a group, for staff. */
export function Roster({ title, people }: Props): ReactNode {
  return (
    <>
      <Caption>{title}</Caption>
      <Loaded query={people} rows={2}>
        {(members) =>
          members.length === 0 ? (
            <Notice icon="people" message="Nobody has joined yet." />
          ) : (
            <RowGroup>
              {members.map(({ userId, name, unitLabel, status }) => (
                <Row
                  key={userId}
                  leading={<Avatar name={name} />}
                  label={name}
                  description={unitName(unitLabel)}
                  trailing={status === 'waitlist' && <Pill label="Waitlist" tone="attention" />}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      {people.hasMore && (
        <Button look="link" label="Show more" needsServer onPress={people.loadMore} />
      )}
    </>
  );
}
