import type { SlotDay } from '@foyer/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import type { DayMark } from '@/components/ui/DayGrid';
import { DayPicker } from '@/components/ui/DayPicker';
import { Notice } from '@/components/ui/Notice';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useToday, useZoneNote } from '@/lib/hooks/use-clock';
import type { SlotChoice } from '@/lib/hooks/use-slot-choice';
import { facts, relativeDay } from '@/lib/utils/format';
import { TimePills } from './TimePills';

const dayStates: Record<SlotDay['state'], { mark: DayMark; whyEmpty: string }> = {
  open: { mark: {}, whyEmpty: '' },
  full: { mark: { note: 'Full' }, whyEmpty: 'This day is fully booked.' },
  closed: { mark: { note: 'Closed' }, whyEmpty: "This service doesn't run on this day." },
  out_of_range: {
    mark: { disabled: true },
    whyEmpty: 'No times are open for booking on this day.',
  },
};

function NoTimes({ choice, day }: { choice: SlotChoice; day: SlotDay | undefined }): ReactNode {
  const today = useToday();
  const later = choice.times.data?.days.find(
    ({ date, state }) => date > choice.date && state === 'open',
  );
  const free = later?.date ?? choice.nextFree?.date;
  return (
    <Notice message={dayStates[day?.state ?? 'closed'].whyEmpty}>
      {free && free !== choice.date && (
        <Button
          compact
          look="outline"
          label={`Go to ${relativeDay(free, today)}`}
          onPress={() => choice.setDate(free)}
        />
      )}
    </Notice>
  );
}

export function WhenSection({ choice }: { choice: SlotChoice }): ReactNode {
  const { date, dayOf, picked, pick } = choice;
  const today = useToday();
  const zoneNote = useZoneNote();
  const day = dayOf(date);

  return (
    <Section
      title="When"
      icon="calendar"
      aside={
        <Text variant="meta" tone="muted">
          {facts(relativeDay(date, today), zoneNote)}
        </Text>
      }
    >
      <DayPicker
        shown={choice.shown}
        onShow={choice.setShown}
        earliest={today}
        latest={choice.lastDate}
        selected={date}
        onSelect={choice.setDate}
        markOf={(marked) => dayStates[dayOf(marked)?.state ?? 'open'].mark}
      />
      <Loaded query={choice.times} rows={2}>
        {({ capacity }) =>
          day?.slots.length ? (
            <TimePills
              slots={day.slots}
              showPlaces={capacity > 1}
              picked={picked?.start}
              onPick={({ start, time }) => pick({ start, date, time })}
            />
          ) : (
            <NoTimes choice={choice} day={day} />
          )
        }
      </Loaded>
    </Section>
  );
}
