import {
  addDays,
  LiftInput,
  LiftPurpose,
  liftPurposeLabels,
  liftSelectionProblem,
  limits,
} from '@foyer/domain';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { SentAlready } from '@/components/requests/SentAlready';
import { IconLine, Section } from '@/components/ui/Card';
import { DayPicker } from '@/components/ui/DayPicker';
import { ChoiceField } from '@/components/ui/form/ChoiceFields';
import { Submit } from '@/components/ui/form/Submit';
import { TextField } from '@/components/ui/form/TextFields';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { useAccount } from '@/lib/hooks/use-account';
import { useToday } from '@/lib/hooks/use-clock';
import { useCreate } from '@/lib/hooks/use-create';
import { useDraftForm } from '@/lib/hooks/use-form';
import { useLiftDay } from '@/lib/hooks/use-lift-day';
import { reserveLift } from '@/lib/hooks/use-requests';
import { counted, formatDuration } from '@/lib/utils/format';
import { LiftRecap } from './LiftRecap';
import { LiftSlots } from './LiftSlots';

const purposes = LiftPurpose.options.map((value) => ({ value, label: liftPurposeLabels[value] }));

export function LiftScreen(): ReactNode {
  const { building } = useAccount();
  const today = useToday();
  const [form, draft] = useDraftForm('lift', LiftInput, {
    date: '',
    slotStarts: [],
    purpose: undefined,
    itemNote: '',
  });
  const { submit, earlierId } = useCreate(form, draft, reserveLift);
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const [draftDate, draftSlots] = useWatch({ control: form.control, name: ['date', 'slotStarts'] });
  const [date, picked] = draftDate < today ? [today, []] : [draftDate, draftSlots];
  const [shown, setShown] = useState(draftDate);
  const day = useLiftDay(date);
  const problem = liftSelectionProblem(picked, building);

  function pick(onDate: string, slotStarts: string[]): void {
    form.setValue('date', onDate);
    form.setValue('slotStarts', slotStarts);
    form.clearErrors(['root', 'slotStarts']);
  }

  return (
    <Screen
      title="Reserve lift"
      subtitle={`Up to ${counted(building.maxLiftSlots, 'slot')} in a row, ${formatDuration(building.liftSlotMinutes)} each`}
      query={day}
      footer={
        <>
          <SentAlready id={earlierId} />
          {problem ? (
            <Notice tone="bad" message={problem} />
          ) : (
            // One's own reservation takes the slots a moment before the confirmation opens.
            !errors.root && (
              <LiftRecap date={date} day={isSubmitting ? undefined : day.data} picked={picked} />
            )
          )}
          <Submit
            form={form}
            label="Request Lift"
            disabled={picked.length === 0 || problem !== null}
            onPress={submit}
          />
        </>
      }
    >
      <Section title="What is moving" icon="package">
        <ChoiceField form={form} name="purpose" label="Purpose" options={purposes} />
        <TextField
          form={form}
          name="itemNote"
          label="Items"
          optional
          placeholder="Sofa and two boxes"
        />
      </Section>
      <Section title="When" icon="calendar">
        <DayPicker
          shown={shown < today ? today : shown}
          onShow={setShown}
          earliest={today}
          latest={addDays(today, limits.liftHorizonDays)}
          selected={date}
          onSelect={(next) => next !== date && pick(next, [])}
        />
        <Loaded query={day} rows={2}>
          {(loaded) => (
            <LiftSlots day={loaded} picked={picked} onChange={(times) => pick(date, times)} />
          )}
        </Loaded>
      </Section>
      <IconLine icon="people">
        Everyone in the household can see this reservation and its messages.
      </IconLine>
    </Screen>
  );
}
