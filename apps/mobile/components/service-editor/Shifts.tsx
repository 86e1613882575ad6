import { clockTime, ClockTime, limits, minutesOfDay, OpeningWindow } from '@foyer/domain';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/form/Field';
import { Input } from '@/components/ui/form/Input';
import { Text } from '@/components/ui/Text';
import { readTypedTime } from '@/lib/utils/typed-time';
import { officeHours } from './service-form';

interface TimeInputProps {
  label: string;
  value: string;
  invalid: boolean;
  onChange: (time: string) => void;
  onEditing: (editing: boolean) => void;
}

/** Shows what is being typed, while the form already holds the time that it means. */
function TimeInput({ label, value, invalid, onChange, onEditing }: TimeInputProps): ReactNode {
  const [typed, setTyped] = useState<string>();
  return (
    <View className="max-w-28 flex-1">
      <Input
        aria-label={label}
        value={typed ?? value}
        invalid={invalid}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        style={{ paddingLeft: 0, paddingRight: 0, textAlign: 'center' }}
        onChangeText={(text) => {
          setTyped(text);
          onEditing(true);
          onChange(readTypedTime(text));
        }}
        onBlur={() => {
          setTyped(undefined);
          onEditing(false);
        }}
      />
    </View>
  );
}

interface ShiftProps {
  name: string;
  shift: OpeningWindow;
  onChange: (shift: OpeningWindow) => void;
  buttons: ReactNode;
}

function Shift({ name, shift, onChange, buttons }: ShiftProps): ReactNode {
  const [opens, closes] = shift;
  const [editing, setEditing] = useState(false);
  const { isSubmitted } = useFormState();
  const problem =
    editing && !isSubmitted ? undefined : OpeningWindow.safeParse(shift).error?.issues[0];
  const opensInvalid = problem?.path[0] === 0;
  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <TimeInput
          label={`${name} opens`}
          value={opens}
          invalid={opensInvalid}
          onEditing={setEditing}
          onChange={(time) => onChange([time, closes])}
        />
        <Text aria-hidden tone="muted" className="px-1">
          –
        </Text>
        <TimeInput
          label={`${name} closes`}
          value={closes}
          invalid={problem !== undefined && !opensInvalid}
          onEditing={setEditing}
          onChange={(time) => onChange([opens, time === '00:00' ? '24:00' : time])}
        />
        <View className="ml-auto w-[88px] flex-row">{buttons}</View>
      </View>
      <FieldError message={problem?.message} />
    </View>
  );
}

/** Four hours, after an hour's break, as far as the day allows. */
function shiftAfter([, closes]: OpeningWindow): OpeningWindow {
  if (!ClockTime.safeParse(closes).success) return officeHours[0]!;
  const opens = Math.min(minutesOfDay(closes) + 60, 23 * 60);
  return [clockTime(opens), clockTime(Math.min(opens + 4 * 60, 24 * 60))];
}

interface Props {
  /** The weekday or date, which names the fields. */
  day: string;
  shifts: OpeningWindow[];
  onChange: (shifts: OpeningWindow[]) => void;
  /** An `IconButton` for the day as a whole. */
  action?: ReactNode;
}

/** One day's opening hours. */
export function Shifts({ day, shifts, onChange, action }: Props): ReactNode {
  if (shifts.length === 0) {
    return (
      <View className="min-h-11 flex-1 justify-center pl-1">
        <Text tone="muted">Closed</Text>
      </View>
    );
  }
  const dayButtons = (
    <>
      <IconButton
        look="bare"
        icon="plus"
        label={`Add a shift on ${day}`}
        disabled={shifts.length >= limits.windowsPerDay}
        onPress={() => onChange([...shifts, shiftAfter(shifts.at(-1)!)])}
      />
      {action}
    </>
  );

  return (
    <View className="flex-1 gap-2">
      {shifts.map((shift, index) => {
        const name = index === 0 ? day : `${day} shift ${index + 1}`;
        const remove = (): void => onChange(shifts.filter((_, other) => other !== index));
        return (
          <Shift
            key={index}
            name={name}
            shift={shift}
            onChange={(changed) =>
              onChange(shifts.map((kept, other) => (other === index ? changed : kept)))
            }
            buttons={
              index === 0 ? (
                dayButtons
              ) : (
                <IconButton look="bare" icon="close" label={`Remove ${name}`} onPress={remove} />
              )
            }
          />
        );
      })}
    </View>
  );
}
