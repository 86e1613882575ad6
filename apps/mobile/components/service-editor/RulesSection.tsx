import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { atOnce } from '@/components/catalogue-editor/TeamsScreen';
import { Section } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/form/ChoiceFields';
import { NumberField } from '@/components/ui/form/TextFields';
import { useTeams } from '@/lib/hooks/use-catalogue-editing';
import { counted, formatDuration } from '@/lib/utils/format';
import type { ServiceFormProps } from './service-form';

const MINUTES_IN_DAY = 24 * 60;
const usualNotices = [
  0,
  30,
  60,
  120,
  240,
  720,
  ...[1, 2, 3, 7].map((days) => days * MINUTES_IN_DAY),
];

function noticeLabel(minutes: number): string {
  if (minutes === 0) return 'None';
  return minutes % MINUTES_IN_DAY === 0
    ? counted(minutes / MINUTES_IN_DAY, 'day')
    : formatDuration(minutes);
}

export function RulesSection({ form }: ServiceFormProps): ReactNode {
  const teams = useTeams().data ?? [];
  const [teamId, noticeMin = 0] = useWatch({
    control: form.control,
    name: ['teamId', 'schedule.noticeMin'],
  });
  const notices = [...new Set([...usualNotices, noticeMin])].sort((a, b) => a - b);
  const team = teams.find(({ id }) => id === teamId);

  return (
    <Section title="Booking rules" icon="settings">
      <NumberField form={form} name="durationMin" label="A visit takes" unit="minutes" />
      <NumberField
        form={form}
        name="schedule.stepMin"
        label="Offer a start every"
        unit="minutes"
        hint="30 offers 09:00, 09:30, 10:00 and so on"
      />
      <NumberField
        form={form}
        name="schedule.bufferMin"
        label="Gap after each visit"
        unit="minutes"
        hint="Kept free to pack up and reach the next apartment"
      />
      <ChoiceField
        as="sheet"
        form={form}
        name="schedule.noticeMin"
        label="Notice needed"
        hint="The desk can still book at shorter notice"
        options={notices.map((value) => ({ value, label: noticeLabel(value) }))}
      />
      <NumberField
        form={form}
        name="schedule.horizonDays"
        label="Take bookings up to"
        unit="days ahead"
      />
      <ChoiceField
        as="sheet"
        form={form}
        name="teamId"
        label="Team"
        hint={
          team
            ? `${atOnce(team)}, across all of this team's services`
            : 'For people who also do other services. Add teams in Settings'
        }
        options={[
          { value: null, label: 'No team' },
          ...teams.map((option) => ({
            value: option.id,
            label: option.name,
            description: atOnce(option),
          })),
        ]}
      />
      {!teamId && (
        <NumberField
          form={form}
          name="schedule.capacity"
          label="Bookings at once"
          hint="1 for one person's work, or the places in a class"
        />
      )}
    </Section>
  );
}
