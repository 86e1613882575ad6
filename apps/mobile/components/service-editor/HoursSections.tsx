import {
  hoursOn,
  shortWeekday,
  weekdayNames,
  weekdays,
  type OpeningWindow,
  type Weekday,
} from '@foyer/domain';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { DateSheet } from '@/components/ui/overlay/DateSheet';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/lib/hooks/use-clock';
import { showOptions } from '@/lib/stores/overlay-store';
import { formatDate } from '@/lib/utils/format';
import { DayHours } from './DayHours';
import { workingDays, type ServiceFormProps } from './service-form';

const copyTargets: { label: string; days: readonly Weekday[] }[] = [
  { label: 'Monday to Friday', days: workingDays },
  { label: 'Saturday and Sunday', days: ['sat', 'sun'] },
  { label: 'Every day', days: weekdays },
];

export function WeeklyHours({ form }: ServiceFormProps): ReactNode {
  const { field } = useController({ control: form.control, name: 'schedule.weeklyHours' });
  const hours = field.value;
  const openDays = weekdays.filter((day) => hours[day]?.length);

  const setHours = (days: readonly Weekday[], shifts: OpeningWindow[] = []): void =>
    field.onChange({ ...hours, ...Object.fromEntries(days.map((day) => [day, shifts])) });

  const offerCopy = (from: Weekday): void =>
    showOptions({
      title: `Copy ${weekdayNames[from]}'s hours to`,
      options: [{ label: 'Every open day', days: openDays }, ...copyTargets].map(
        ({ label, days }) => ({
          label,
          onPress: () => setHours(days, hours[from]),
        }),
      ),
    });

  return (
    <Section title="Weekly hours" icon="clock">
      <Text variant="small" tone="muted">
        Tap a day to open or close it. Add a second shift to leave a break.
      </Text>
      <View className="gap-2.5">
        {weekdays.map((day) => (
          <DayHours
            key={day}
            day={weekdayNames[day]}
            tag={weekdayNames[day].slice(0, 3)}
            shifts={hours[day] ?? []}
            onChange={(shifts) => setHours([day], shifts)}
            action={
              <IconButton
                look="bare"
                icon="copy"
                label={`Copy ${weekdayNames[day]} to other days`}
                onPress={() => offerCopy(day)}
              />
            }
          />
        ))}
      </View>
    </Section>
  );
}

export function SpecialDates({ form }: ServiceFormProps): ReactNode {
  const { field } = useController({ control: form.control, name: 'schedule.overrides' });
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const overrides = field.value ?? {};

  const setHours = (date: string, shifts: OpeningWindow[]): void =>
    field.onChange({ ...overrides, [date]: shifts });
  const remove = (date: string): void =>
    field.onChange(
      Object.fromEntries(Object.entries(overrides).filter(([other]) => other !== date)),
    );
  const add = (date: string): void =>
    setHours(
      date,
      hoursOn({ weeklyHours: form.getValues('schedule.weeklyHours'), overrides }, date),
    );

  return (
    <Section title="Special dates" icon="calendar">
      <Text variant="small" tone="muted">
        Other hours, or none, on one date. Tap its day to close it.
      </Text>
      {Object.keys(overrides)
        .sort()
        .map((date) => (
          <View key={date}>
            <View className="-mr-2 flex-row items-center justify-between">
              <Text variant="label">{formatDate(date)}</Text>
              <IconButton
                look="bare"
                icon="trash"
                label={`Remove ${formatDate(date)}`}
                onPress={() => remove(date)}
              />
            </View>
            <DayHours
              day={formatDate(date)}
              tag={shortWeekday(date)}
              shifts={overrides[date]!}
              onChange={(shifts) => setHours(date, shifts)}
            />
          </View>
        ))}
      <Button
        compact
        look="outline"
        icon="plus"
        label="Add Special Date"
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DateSheet
          title="Special date"
          value={undefined}
          earliest={today}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
