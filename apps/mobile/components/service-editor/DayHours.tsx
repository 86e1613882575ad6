import type { OpeningWindow } from '@foyer/domain';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { selectable } from '@/components/ui/Chips';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { cx } from '@/lib/utils/cx';
import { officeHours } from './service-form';
import { Shifts } from './Shifts';

/** A day that is switched open or closed, beside its shifts. */
export function DayHours({
  tag,
  ...props
}: ComponentProps<typeof Shifts> & { tag: string }): ReactNode {
  const { day, shifts, onChange } = props;
  const open = shifts.length > 0;
  // A day closed by a slip of the thumb gets its hours back.
  const [beforeClosing, setBeforeClosing] = useState<OpeningWindow[]>(officeHours);

  function toggle(): void {
    if (open) setBeforeClosing(shifts);
    onChange(open ? [] : beforeClosing);
  }

  return (
    <View className="-mr-2 flex-row items-start gap-2">
      <Tap
        role="checkbox"
        aria-checked={open}
        aria-label={`Open on ${day}`}
        onPress={toggle}
        className={cx(
          'min-h-[46px] min-w-12 items-center justify-center rounded-md border px-1',
          selectable(open),
        )}
      >
        <Text variant="label" tone={open ? 'brand' : 'muted'}>
          {tag}
        </Text>
      </Tap>
      <Shifts {...props} />
    </View>
  );
}
