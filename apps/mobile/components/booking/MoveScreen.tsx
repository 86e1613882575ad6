import { addDays, limits, MINUTE, RescheduleInput, type RequestSummary } from '@foyer/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { whenOf } from '@/components/requests/RequestCard';
import { Section } from '@/components/ui/Card';
import { TextField } from '@/components/ui/form/TextFields';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Loaded, Missing } from '@/components/ui/States';
import { actionMeta } from '@/lib/constants/request-meta';
import { useAccount } from '@/lib/hooks/use-account';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { useToday } from '@/lib/hooks/use-clock';
import { submitting, useSchemaForm } from '@/lib/hooks/use-form';
import { changeTime, useRequest, type TimeMove } from '@/lib/hooks/use-requests';
import { useSlotChoice, type PickedSlot } from '@/lib/hooks/use-slot-choice';
import { useLeave } from '@/lib/hooks/use-leave';
import { SlotFooter } from './SlotFooter';
import { WhenSection } from './WhenSection';

type Booking = RequestSummary & {
  [Key in 'serviceId' | 'start' | 'end' | 'startLocal']: NonNullable<RequestSummary[Key]>;
};

const isBooking = (request: RequestSummary): request is Booking => request.recordType === 'booking';

const outcomes = {
  offer: 'The new time is held until the resident accepts it or picks another.',
  staff: 'The resident is told of the new time.',
  resident: 'Your note, photos and messages stay. The concierge confirms the new time.',
};

const Explanation = RescheduleInput.pick({ reason: true });

function MoveForm({ booking, move }: { booking: Booking; move: TimeMove }): ReactNode {
  const { id, serviceId, start, end, startLocal } = booking;
  const { role } = useAccount().user;
  const today = useToday();
  const listed = useCatalogue().data?.services.find((service) => service.id === serviceId);
  const form = useSchemaForm(Explanation, { reason: '' });
  const [picked, setPicked] = useState<PickedSlot>();
  const choice = useSlotChoice({
    service: listed ?? { id: serviceId, nextFree: null, lastDate: addDays(today, 365) },
    moving: { id, date: startLocal.date },
    picked,
    onPick(slot) {
      setPicked(slot);
      form.clearErrors('root');
    },
  });
  const leave = useLeave();
  const submit = submitting(form, ({ reason }) =>
    changeTime(booking, move, picked!.start, reason || undefined).then(() => leave()),
  );
  const visit = { movingId: id, durationMin: (Date.parse(end) - Date.parse(start)) / MINUTE };

  return (
    <Screen
      title={actionMeta[move].label}
      subtitle={booking.title}
      footer={
        <SlotFooter
          form={form}
          choice={choice}
          visit={visit}
          label={move === 'offer' ? 'Send Offer' : 'Move Booking'}
          onSubmit={submit}
        />
      }
    >
      <Notice
        icon="clock"
        title={`Now: ${whenOf(booking, today)}`}
        message={outcomes[move === 'offer' ? move : role]}
      />
      <WhenSection choice={choice} />
      {role === 'staff' && (
        <Section title="For the resident" icon="chat">
          <TextField
            form={form}
            name="reason"
            label="Reason"
            optional
            multiline
            limit={limits.reasonLength}
          />
        </Section>
      )}
    </Screen>
  );
}

/** Rescheduling a booking, or offering another time for it. */
export function MoveScreen(): ReactNode {
  const { id, move } = useLocalSearchParams<{ id: string; move?: string }>();
  const query = useRequest(id);
  if (query.data && isBooking(query.data)) {
    return <MoveForm booking={query.data} move={move === 'offer' ? move : 'reschedule'} />;
  }
  return (
    <Screen query={query}>
      <Loaded query={query}>{() => <Missing />}</Loaded>
    </Screen>
  );
}
