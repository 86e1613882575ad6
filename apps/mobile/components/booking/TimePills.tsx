import type { Slot } from '@foyer/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Grid } from '@/components/ui/Card';
import { asRadio } from '@/components/ui/Chips';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { cx } from '@/lib/utils/cx';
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
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(2, Math.min(6, Math.floor((width - 66) / (76 * fontScale))));

  function pill(slot: Slot): ReactNode {
    const selected = slot.start === picked;
    // When the clocks go back, an hour's times come round twice.
    const repeated = slots.find(({ time }) => time === slot.time) !== slot;
    const note = facts(repeated && 'again', showPlaces && `${slot.placesLeft} left`);
    return (
      <Tap
        key={slot.start}
        {...asRadio(selected, () => onPick(slot))}
        aria-label={note ? `${slot.time}, ${note}` : slot.time}
        className={cx(
          'grow items-center justify-center rounded-md border py-1.5',
          selected ? 'border-brand-fill bg-brand-fill' : 'border-hairline bg-page',
        )}
      >
        <Text variant="strong" tone={selected ? 'on-fill' : 'ink'}>
          {slot.time}
        </Text>
        {note !== '' && (
          <Text variant="meta" tone={selected ? 'on-fill' : 'muted'}>
            {note}
          </Text>
        )}
      </Tap>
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
          <Grid columns={columns} gap={8}>
            {within.map(pill)}
          </Grid>
        </View>
      )
    );
  });
}
