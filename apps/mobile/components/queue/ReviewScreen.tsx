import { allowedMoves, type Misfit, type Transition } from '@foyer/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ReasonDialog } from '@/components/requests/ReasonDialog';
import { RequestCard } from '@/components/requests/RequestCard';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ListScreen } from '@/components/ui/Screen';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { useNow } from '@/lib/hooks/use-clock';
import { keepBooking, useMisfits } from '@/lib/hooks/use-desk';
import { goBack } from '@/lib/hooks/use-leave';
import { showSuccess } from '@/lib/stores/overlay-store';

const causes: Record<Misfit['cause'], string> = {
  closed: 'That day is now closed',
  outside_hours: "Outside the service's hours",
  over_capacity: 'More bookings at once than there is room for',
};

interface Cancelling {
  request: Misfit;
  move: Transition;
}

interface CardProps {
  booking: Misfit;
  onCancel: (cancelling: Cancelling) => void;
}

function MisfitCard({ booking, onCancel }: CardProps): ReactNode {
  const { id, title, residentName, serviceId } = booking;
  const subject = `${title} for ${residentName}`;
  const cancel = allowedMoves(booking, 'staff', useNow()).find(({ action }) => action === 'cancel');
  const archived = useCatalogue().data?.services.some(
    (service) => service.id === serviceId && !service.active,
  );

  const choice = (label: string, look: ButtonProps['look'], onPress: () => unknown): ReactNode => (
    <Button
      compact
      needsServer
      {...{ label, look, onPress }}
      spokenLabel={`${label}: ${subject}`}
      className="grow"
    />
  );
  return (
    <RequestCard request={booking} needsAttention>
      <View className="w-full">
        <Notice message={causes[booking.cause]} />
      </View>
      {choice('Keep', 'outline', () =>
        keepBooking(id).then(() => showSuccess(`${subject} is kept`)),
      )}
      {!archived &&
        choice('Move', 'outline', () => router.push(`/request/${id}/move?move=reschedule`))}
      {cancel && choice('Cancel', 'danger', () => onCancel({ request: booking, move: cancel }))}
    </RequestCard>
  );
}

export function ReviewScreen(): ReactNode {
  const [cancelling, setCancelling] = useState<Cancelling>();
  return (
    <>
      <ListScreen
        title="Bookings to review"
        subtitle="These no longer fit the hours or capacity. Each stands until you change it."
        query={useMisfits()}
        renderItem={(booking) => <MisfitCard booking={booking} onCancel={setCancelling} />}
        empty={{
          icon: 'check',
          tone: 'good',
          title: 'Nothing to review',
          message: 'Every upcoming booking fits, or has been kept.',
          action: { label: 'Done', onPress: goBack },
        }}
      />
      {cancelling && <ReasonDialog {...cancelling} onClose={() => setCancelling(undefined)} />}
    </>
  );
}
