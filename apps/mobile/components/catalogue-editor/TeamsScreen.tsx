import { TeamInput, type Team } from '@foyer/domain';
import { useState, type ReactNode } from 'react';
import { reviewIfNeeded } from '@/components/queue/ReviewNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NumberField, TextField } from '@/components/ui/form/TextFields';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { Row } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { saveTeam, useServices, useTeams } from '@/lib/hooks/use-catalogue-editing';
import { useSchemaForm } from '@/lib/hooks/use-form';
import { counted, facts } from '@/lib/utils/format';

export const atOnce = ({ capacity }: Team): string => `${counted(capacity, 'booking')} at once`;

function TeamDialog({ team, onClose }: { team?: Team; onClose: () => void }): ReactNode {
  const form = useSchemaForm(TeamInput, team ?? { name: '', capacity: 1 });

  async function save(input: TeamInput): Promise<void> {
    await saveTeam(team?.id, input);
    if (team && input.capacity < team.capacity) await reviewIfNeeded();
  }

  return (
    <Dialog
      title={team ? 'Edit team' : 'New team'}
      confirmLabel={team ? 'Save' : 'Add Team'}
      form={form}
      onConfirm={save}
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" placeholder="Cleaners" autoFocus={!team} />
      <NumberField
        form={form}
        name="capacity"
        label="Bookings at once"
        hint="Across all of this team's services. Two cleaners can take two"
      />
    </Dialog>
  );
}

export function TeamsScreen(): ReactNode {
  const services = useServices().data;
  const [editing, setEditing] = useState<{ team?: Team }>();

  function servicesOf({ id }: Team): string | undefined {
    const names = services
      ?.filter(({ teamId, active }) => active && teamId === id)
      .map(({ name }) => name);
    return names && (names.join(', ') || 'Choose it in a service to use it');
  }

  return (
    <>
      <ListScreen
        title="Teams"
        subtitle="Services that share a team share its time"
        actions={<Button compact icon="plus" label="New Team" onPress={() => setEditing({})} />}
        query={useTeams()}
        renderItem={(team) => (
          <Card flush>
            <Row
              icon="people"
              tone="brand"
              label={team.name}
              description={facts(atOnce(team), servicesOf(team))}
              onPress={() => setEditing({ team })}
            />
          </Card>
        )}
        empty={{
          icon: 'people',
          title: 'No teams yet',
          message:
            'If one cleaner does both standard and deep cleans, put those services in a team, and they can never be booked for the same time.',
        }}
      />
      {editing && <TeamDialog {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
