import type { Slot } from '@foyer/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { asRadio } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { TimeGrid, TimeTile } from '@/components/ui/TimeGrid';
import { facts } from '@/lib/utils/format';

const partsOfDay = [
  { name: 'Morning', from: '00:00', until: '12:00' },
  { name: 'Afternoon', from: '12:00', until: '17:00' },
  { name: 'Evening', from: '17:00', until: '24:00' },
];

interface Props {
  slots: Slot[];
  showPlaces: boolean;
  picked: string | undefined;
  onPick: (slot: Slot) => void;
}

export function TimePills({ slots, showPlaces, picked, onPick }: Props): ReactNode {
  function pill(slot: Slot): ReactNode {
    const selected = slot.start === picked;
    // When the clocks go back, an hour's times come round twice.
    const repeated = slots.find(({ time }) => time === slot.time) !== slot;
    const note = facts(repeated && 'again', showPlaces && `${slot.placesLeft} left`);
    return (
      <TimeTile
        key={slot.start}
        {...asRadio(selected, () => onPick(slot))}
        time={slot.time}
        note={note}
        selected={selected}
      />
    );
  }

  return partsOfDay.map(({ name, from, until }) => {
    const within = slots.filter(({ time }) => time >= from && time < until);
    return (
      within.length > 0 && (
        <View key={name} role="radiogroup" aria-label={name} className="gap-2">
          <Text variant="caption" tone="muted">
            {name}
          </Text>
          <TimeGrid>{within.map(pill)}</TimeGrid>
        </View>
      )
    );
  });
}
