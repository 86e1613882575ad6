import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { showOptions } from '@/lib/stores/overlay-store';
import type { IconName } from '@/lib/theme/icons';
import { cx } from '@/lib/utils/cx';
import { formatDate } from '@/lib/utils/format';
import { Chips, ChoiceCards, type ChooserProps, type Option } from '../Chips';
import { Icon } from '../Icon';
import { DateSheet } from '../overlay/DateSheet';
import { Toggle } from '../Row';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { wellClasses } from './Input';

interface OpenerProps {
  label: string;
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  invalid?: boolean;
  onPress: () => void;
}

/** A well that shows a choice and opens the place to make it. */
export function Opener({
  label,
  value,
  placeholder = 'Choose',
  icon = 'down',
  invalid,
  onPress,
}: OpenerProps): ReactNode {
  return (
    <Tap
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      className={cx(wellClasses(invalid ? 'invalid' : 'resting'), 'gap-2 px-3.5 py-3')}
    >
      <Text tone={value ? 'ink' : 'muted'} className="flex-1">
        {value ?? placeholder}
      </Text>
      <Icon name={icon} />
    </Tap>
  );
}

function SheetChooser({ label, options, value, onChange }: ChooserProps<unknown>): ReactNode {
  const open = (): void =>
    showOptions({
      title: label,
      options: options.map((option) => ({
        ...option,
        selected: option.value === value,
        onPress: () => onChange(option.value),
      })),
    });
  return (
    <Opener
      label={label}
      value={options.find((option) => option.value === value)?.label}
      onPress={open}
    />
  );
}

const choosers = { pills: Chips, cards: ChoiceCards, sheet: SheetChooser };

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: Option<unknown>[];
  as?: keyof typeof choosers;
}

export function ChoiceField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
): ReactNode {
  const { form, name, options, as = 'pills', ...labels } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const Chooser = choosers[as];
  return (
    <Field {...labels} error={fieldState.error?.message}>
      <Chooser
        label={labels.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { earliest?: string },
): ReactNode {
  const { form, name, earliest, ...labels } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const [open, setOpen] = useState(false);
  const date = field.value ? String(field.value) : undefined;
  return (
    <Field {...labels} error={fieldState.error?.message}>
      <Opener
        label={labels.label}
        icon="calendar"
        value={date && formatDate(date)}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DateSheet
          title={labels.label}
          value={date}
          earliest={earliest}
          onPick={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        <Text variant="meta" tone="muted">
          {hint}
        </Text>
      </View>
      <Toggle label={label} value={Boolean(field.value)} onChange={field.onChange} />
    </View>
  );
}
