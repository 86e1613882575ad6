import { ClosureInput, daysBetween, type Closure } from '@foyer/domain';
import { useState, type ReactNode } from 'react';
import { reviewIfNeeded } from '@/components/queue/ReviewNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/form/ChoiceFields';
import { TextField } from '@/components/ui/form/TextFields';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { Row } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { addClosure, removeClosure, useClosures } from '@/lib/hooks/use-catalogue-editing';
import { useToday } from '@/lib/hooks/use-clock';
import { useFollowingDate } from '@/lib/hooks/use-following-date';
import { useSchemaForm } from '@/lib/hooks/use-form';
import { askToConfirm } from '@/lib/stores/overlay-store';
import { counted, facts, relativeDay } from '@/lib/utils/format';

function ClosureDialog({ onClose }: { onClose: () => void }): ReactNode {
  const today = useToday();
  const form = useSchemaForm(ClosureInput, { from: today, to: today, reason: '' });
  useFollowingDate(form, 'from', 'to');
  return (
    <Dialog
      title="New closure"
      message="No service can be booked on these days. Bookings already made are listed for you to review."
      confirmLabel="Close These Days"
      form={form}
      onConfirm={(input) => addClosure(input).then(reviewIfNeeded)}
      onClose={onClose}
    >
      <DateField form={form} name="from" label="First day" earliest={today} />
      <DateField form={form} name="to" label="Last day" earliest={today} />
      <TextField form={form} name="reason" label="Reason" optional placeholder="Public holiday" />
    </Dialog>
  );
}

function ClosureCard({ closure: { id, from, to, reason } }: { closure: Closure }): ReactNode {
  const today = useToday();
  const days = [...new Set([from, to])].map((date) => relativeDay(date, today)).join(' – ');
  const confirmReopening = (): void =>
    askToConfirm({
      title: 'Reopen these days?',
      message: `${days}. Services return to their usual hours. Cancelled bookings stay cancelled.`,
      confirmLabel: 'Reopen',
      onConfirm: () => removeClosure(id),
    });
  return (
    <Card flush>
      <Row
        icon="calendar"
        tone="attention"
        label={days}
        description={facts(counted(daysBetween(from, to) + 1, 'day'), reason)}
        trailing={
          <Button
            compact
            look="outline"
            label="Reopen"
            spokenLabel={`Reopen ${days}`}
            onPress={confirmReopening}
          />
        }
      />
    </Card>
  );
}

export function ClosuresScreen(): ReactNode {
  const [adding, setAdding] = useState(false);
  return (
    <>
      <ListScreen
        title="Closures"
        subtitle="Days when no service runs. The lift stays open."
        actions={<Button compact icon="plus" label="New Closure" onPress={() => setAdding(true)} />}
        query={useClosures()}
        renderItem={(closure) => <ClosureCard closure={closure} />}
        empty={{
          icon: 'calendar',
          title: 'No closures ahead',
          message:
            'Add one for a public holiday. To close a single service, give it a special date in the catalogue.',
        }}
      />
      {adding && <ClosureDialog onClose={() => setAdding(false)} />}
    </>
  );
}
