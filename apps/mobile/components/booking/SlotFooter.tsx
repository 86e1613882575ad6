import { HOUR, MINUTE } from '@foyer/domain';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { FormProblem } from '@/components/ui/form/Submit';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/hooks/use-account';
import { useNow, useToday, useZoneNote } from '@/lib/hooks/use-clock';
import type { Form } from '@/lib/hooks/use-form';
import { useRequests } from '@/lib/hooks/use-requests';
import type { SlotChoice } from '@/lib/hooks/use-slot-choice';
import { facts, formatDuration, relativeTime } from '@/lib/utils/format';

interface Visit {
  durationMin: number;
  /** The booking that is being moved, which can't clash with itself. */
  movingId?: string;
}

function ResidentWarnings({ start, durationMin, movingId }: Visit & { start: string }): ReactNode {
  const { cancelCutoffHours } = useAccount().building;
  const begins = Date.parse(start);
  const insideCutoff = begins - useNow() < cancelCutoffHours * HOUR;
  const clash = useRequests('upcoming').data?.find(
    (own) =>
      own.id !== movingId &&
      Date.parse(own.start!) < begins + durationMin * MINUTE &&
      Date.parse(own.end!) > begins,
  );
  const warnings = [
    clash && `Overlaps your ${clash.title} at ${clash.startLocal?.time}.`,
    insideCutoff &&
      `Starts within ${cancelCutoffHours} h, so only the concierge can cancel or move it.`,
  ].filter(Boolean);
  return warnings.length > 0 && <Notice tone="attention" message={warnings.join(' ')} />;
}

interface Props<Input extends FieldValues, Output> {
  form: Form<Input, Output>;
  choice: SlotChoice;
  visit: Visit;
  /** Another choice to recap, which may be out of view. */
  alongWith?: string;
  label: string;
  onSubmit: () => Promise<void>;
}

/** The recap of a picked time, what to know about it, and the button that sends it. */
export function SlotFooter<Input extends FieldValues, Output>(
  props: Props<Input, Output>,
): ReactNode {
  const { form, choice, visit, alongWith, label, onSubmit } = props;
  const { picked, alternatives } = choice;
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const isResident = useAccount().user.role === 'resident';
  const today = useToday();
  const zoneNote = useZoneNote();
  // One's own booking takes the slot a moment before the confirmation opens.
  const lost = !isSubmitting && alternatives;

  return (
    <>
      {lost ? (
        <Notice
          tone="bad"
          title={errors.root?.message ?? 'That time is no longer free'}
          message={
            lost.length > 0
              ? 'Your details are kept. The nearest free times:'
              : 'Your details are kept. Try another month.'
          }
        >
          <Chips
            label="Nearest free times"
            options={lost.map((slot) => ({
              value: slot,
              label: slot.date === picked?.date ? slot.time : relativeTime(slot, today),
            }))}
            value={undefined}
            onChange={choice.pick}
          />
        </Notice>
      ) : (
        <>
          {picked && isResident && !isSubmitting && (
            <ResidentWarnings {...visit} start={picked.start} />
          )}
          <FormProblem form={form} />
          <Text
            aria-live="polite"
            variant={picked ? 'label' : 'small'}
            tone={picked ? 'ink' : 'muted'}
            className="text-center"
          >
            {picked
              ? facts(
                  `${relativeTime(picked, today)} for ${formatDuration(visit.durationMin)}`,
                  zoneNote,
                  // It wraps as a whole.
                  alongWith?.replaceAll(' ', '\u00a0'),
                )
              : 'Pick a time to continue'}
          </Text>
        </>
      )}
      {/* It stays enabled for a lost slot: the holder may be this very draft, whose answer was lost. */}
      <Button needsServer label={label} disabled={!picked} onPress={onSubmit} />
    </>
  );
}
