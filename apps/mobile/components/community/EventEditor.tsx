import { EventInput, limits, WallTimeInput, type CommunityEvent } from '@foyer/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Section } from '@/components/ui/Card';
import { DateField, SwitchField } from '@/components/ui/form/ChoiceFields';
import { FieldError } from '@/components/ui/form/Field';
import { Submit } from '@/components/ui/form/Submit';
import { NumberField, TextField, TimeField } from '@/components/ui/form/TextFields';
import { AwaitingScreen, Screen } from '@/components/ui/Screen';
import { useToday } from '@/lib/hooks/use-clock';
import { saveEvent, useEvent } from '@/lib/hooks/use-community';
import { useFollowingDate } from '@/lib/hooks/use-following-date';
import { submittingDraft, useDraftForm } from '@/lib/hooks/use-form';
import { useLeave } from '@/lib/hooks/use-leave';

const WallTimeEvent = EventInput.extend({ start: WallTimeInput, end: WallTimeInput });

const moments = [
  { name: 'start', label: 'Start' },
  { name: 'end', label: 'End' },
] as const;

function EventForm({ event }: { event?: CommunityEvent }): ReactNode {
  const today = useToday();
  const blank = {
    title: '',
    description: '',
    venue: '',
    capacity: 20,
    exclusive: false,
    start: { date: today, time: '' },
    end: { date: today, time: '' },
  };
  const [form, draft] = useDraftForm(
    `event:${event?.id ?? 'new'}`,
    WallTimeEvent,
    event ? { ...event, start: event.startLocal, end: event.endLocal } : blank,
  );
  const leave = useLeave();
  const submit = submittingDraft(
    form,
    draft,
    (input, key) => saveEvent(event?.id, input, key),
    () => leave(),
  );
  const { errors } = useFormState({ control: form.control });
  useFollowingDate(form, 'start.date', 'end.date');

  return (
    <Screen
      title={event ? 'Edit event' : 'New event'}
      footer={<Submit form={form} label={event ? 'Save' : 'Publish Event'} onPress={submit} />}
    >
      <Section title="Details" icon="confetti">
        <TextField form={form} name="title" label="Title" />
        <TextField form={form} name="venue" label="Venue" />
        <TextField
          form={form}
          name="description"
          label="Description"
          optional
          multiline
          limit={limits.descriptionLength}
        />
      </Section>
      <Section title="When" icon="calendar">
        {moments.map(({ name, label }) => (
          <View key={name} className="gap-1.5">
            <View className="flex-row gap-2.5">
              <View className="flex-[2]">
                <DateField
                  form={form}
                  name={`${name}.date`}
                  label={`${label} date`}
                  earliest={today}
                />
              </View>
              <View className="flex-1">
                <TimeField form={form} name={`${name}.time`} label={`${label} time`} />
              </View>
            </View>
            <FieldError message={errors[name]?.message} />
          </View>
        ))}
      </Section>
      <Section title="Places" icon="people">
        <NumberField
          form={form}
          name="capacity"
          label="Capacity"
          unit="people"
          hint="Anyone after that joins the waitlist"
        />
        <SwitchField
          form={form}
          name="exclusive"
          label="Exclusive"
          hint="A label only. Any resident can join"
        />
      </Section>
    </Screen>
  );
}

function SavedEvent({ id }: { id: string }): ReactNode {
  const query = useEvent(id);
  if (query.data) return <EventForm event={query.data} />;
  return <AwaitingScreen query={query} />;
}

export function EventEditor(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <SavedEvent id={id} /> : <EventForm />;
}
