import type { LiftDay } from '@foyer/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { TimeGrid, TimeTile } from '@/components/ui/TimeGrid';
import { haptics } from '@/lib/device/haptics';

interface Props {
  day: LiftDay;
  picked: string[];
  onChange: (picked: string[]) => void;
}

export function LiftSlots({ day, picked, onChange }: Props): ReactNode {
  const slots = day.slots.filter(({ state }) => state !== 'past');
  if (slots.length === 0)
    return <Notice message="No slots are left on this day. Pick a later one." />;

  function toggle(time: string): void {
    haptics.select();
    const free = slots.filter(({ state }) => state === 'free').map((slot) => slot.time);
    // Going through the free times keeps the picks in order, and drops any that were lost.
    onChange([...new Set(free)].filter((each) => picked.includes(each) !== (each === time)));
  }

  return (
    <View role="group" aria-label="Lift slots">
      <TimeGrid>
        {slots.map(({ start, time, state }) => {
          const taken = state === 'taken';
          const selected = !taken && picked.includes(time);
          return (
            <TimeTile
              key={start}
              role="checkbox"
              aria-checked={selected}
              disabled={taken}
              time={time}
              note={taken ? 'Taken' : ''}
              selected={selected}
              onPress={() => toggle(time)}
            />
          );
        })}
      </TimeGrid>
    </View>
  );
}
