import { use, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { readTypedTime } from '@/lib/utils/typed-time';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { SubmitContext } from './Submit';

interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, InputProps {
  /** Shows a counter towards this length. Longer text gets an error and is never cut. */
  limit?: number;
  /** Turns what was typed into the form's value. */
  parse?: (typed: string) => unknown;
  /** Tidies what was typed, on leaving the field. */
  tidy?: (typed: string) => string;
}

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { form, name, label, hint, optional, limit, parse = String, tidy, ...input } = props;
  const { field, fieldState, formState } = useController({ control: form.control, name });
  const { ref, onChange, onBlur } = field;
  const submit = use(SubmitContext);
  const value = String(field.value ?? '');
  // An error that tidying will clear would vanish mid-tap, and move what is being tapped.
  const error = tidy && tidy(value) !== value ? undefined : fieldState.error;

  return (
    <Field
      {...{ label, hint, optional }}
      error={error?.message}
      counter={limit ? `${value.length}/${limit}` : undefined}
    >
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        invalid={error !== undefined}
        // Words typed during a save would be dropped with its draft.
        readOnly={input.multiline && formState.isSubmitting}
        style={input.multiline && { minHeight: 88 }}
        onChangeText={(typed) => onChange(parse(typed))}
        onSubmitEditing={input.multiline || tidy ? undefined : submit}
        onBlur={() => {
          if (tidy) onChange(tidy(value));
          // An error that appeared under an empty field now would move what is being tapped.
          if (value !== '') onBlur();
        }}
        {...input}
      />
    </Field>
  );
}

export const EmailField = <Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode => (
  <TextField
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    placeholder="name@example.com"
    {...props}
  />
);

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoComplete="new-password"
      autoCapitalize="none"
      autoCorrect={false}
      after={
        <IconButton
          look="bare"
          icon={shown ? 'eye-off' : 'eye'}
          label={shown ? 'Hide' : 'Show'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

// Anything but digits stays text, so that the schema explains it and nothing typed is lost.
const asNumber = (typed: string): number | string =>
  /^\s*\d+\s*$/.test(typed) ? Number(typed) : typed;

export function NumberField<Values extends FieldValues, Output>({
  unit,
  ...props
}: TextFieldProps<Values, Output> & { unit?: string }): ReactNode {
  const suffix = unit && (
    <Text tone="muted" className="pr-3.5">
      {unit}
    </Text>
  );
  return <TextField inputMode="numeric" parse={asNumber} after={suffix} {...props} />;
}

export const TimeField = <Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode => (
  <TextField
    keyboardType="numbers-and-punctuation"
    placeholder="09:00"
    tidy={readTypedTime}
    {...props}
  />
);
