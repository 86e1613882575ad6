import type { CommunityEvent } from '@foyer/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/hooks/use-account';
import { useNow, useToday, useZoneNote } from '@/lib/hooks/use-clock';
import { cancelSignup, signUp } from '@/lib/hooks/use-community';
import { askToConfirm, showSuccess } from '@/lib/stores/overlay-store';
import { counted, facts, formatSpan } from '@/lib/utils/format';

interface Props {
  event: CommunityEvent;
}

export function EventFacts({ event }: Props): ReactNode {
  const { startLocal, endLocal, venue, exclusive, myStatus } = event;
  return (
    <View className="gap-1">
      <IconLine icon="clock">
        {facts(formatSpan(startLocal, endLocal, useToday()), useZoneNote())}
      </IconLine>
      <IconLine icon="place">{venue}</IconLine>
      <View className="flex-row flex-wrap gap-1.5 pt-0.5">
        {myStatus === 'going' && <Pill label="Going" tone="good" />}
        {myStatus === 'waitlist' && <Pill label="On the waitlist" tone="attention" />}
        {exclusive && <Pill label="Exclusive" tone="info" />}
      </View>
    </View>
  );
}

async function join({ id }: CommunityEvent): Promise<void> {
  const { status } = await signUp(id);
  showSuccess(status === 'going' ? "You're going" : "It's full, so you're on the waitlist");
}

const confirmLeaving = ({ id, title, myStatus }: CommunityEvent): void =>
  askToConfirm({
    title: myStatus === 'going' ? 'Give up your place?' : 'Leave the waitlist?',
    message: `If you join ${title} again, you go behind anyone who is waiting.`,
    confirmLabel: myStatus === 'going' ? 'Give Up Place' : 'Leave',
    cancelLabel: 'Stay',
    destructive: true,
    onConfirm: () => cancelSignup(id),
  });

function SignupButton({ event }: Props): ReactNode {
  const { title, myStatus, goingCount, capacity } = event;
  const labels = {
    going: 'Cancel',
    waitlist: 'Leave Waitlist',
    cancelled: goingCount < capacity ? 'Join' : 'Join Waitlist',
  };
  const status = myStatus ?? 'cancelled';
  const signedUp = status !== 'cancelled';
  return (
    <Button
      compact
      needsServer
      look={signedUp ? 'outline' : 'primary'}
      label={labels[status]}
      spokenLabel={`${labels[status]}: ${title}`}
      onPress={() => (signedUp ? confirmLeaving(event) : join(event))}
    />
  );
}

/** The places left and, for a resident, the button to join or leave. */
export function EventPlaces({ event }: Props): ReactNode {
  const { start, capacity, goingCount, waitlistCount } = event;
  const isResident = useAccount().user.role === 'resident';
  const closed = useNow() >= Date.parse(start);
  const left = capacity - goingCount;
  return (
    <View className="flex-row items-center gap-3 px-3.5 py-2.5">
      <View className="flex-1">
        <Text variant="label">
          {closed ? 'Signup closed' : left > 0 ? `${counted(left, 'place')} left` : 'Full'}
        </Text>
        <Text variant="meta" tone="muted">
          {facts(
            `${goingCount} of ${capacity} going`,
            waitlistCount > 0 && `${waitlistCount} waiting`,
          )}
        </Text>
      </View>
      {isResident && !closed && <SignupButton event={event} />}
    </View>
  );
}
