import { clockTime, HOUR, minutesOfDay, type LiftDay } from '@foyer/domain';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/hooks/use-account';
import { useNow, useToday, useZoneNote } from '@/lib/hooks/use-clock';
import { facts, relativeDay } from '@/lib/utils/format';

interface Props {
  date: string;
  day: LiftDay | undefined;
  /** Consecutive, and in order. */
  picked: string[];
}

/** The picked slots as one span, and what to know before reserving them. */
export function LiftRecap({ date, day, picked }: Props): ReactNode {
  const { liftSlotMinutes, cancelCutoffHours } = useAccount().building;
  const [today, now, zoneNote] = [useToday(), useNow(), useZoneNote()];
  const [first] = picked;
  if (!first) {
    return (
      <Text variant="small" tone="muted" className="text-center">
        Pick one or more slots to continue
      </Text>
    );
  }

  const slots = day?.slots.filter(({ time }) => picked.includes(time)) ?? [];
  if (slots.some(({ state }) => state !== 'free')) {
    return <Notice tone="attention" message="Some of your slots are no longer free. Pick again." />;
  }

  const insideCutoff = slots[0] && Date.parse(slots[0].start) - now < cancelCutoffHours * HOUR;
  const end = clockTime(minutesOfDay(first) + picked.length * liftSlotMinutes);
  return (
    <>
      {insideCutoff && (
        <Notice
          tone="attention"
          message={`Starts within ${cancelCutoffHours} h, so only the concierge can cancel it.`}
        />
      )}
      <Text aria-live="polite" variant="label" className="text-center">
        {facts(`${relativeDay(date, today)}, ${first}–${end}`, zoneNote)}
      </Text>
    </>
  );
}
