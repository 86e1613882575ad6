import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { View } from 'react-native';
import type { Form } from '@/lib/hooks/use-form';
import { Text } from '../Text';

/** What every field takes. */
export interface FieldProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
  optional?: boolean;
}

export const FieldError = ({ message }: { message: string | undefined }): ReactNode =>
  message && (
    <Text role="alert" variant="meta" tone="bad" className="shrink">
      {message}
    </Text>
  );

interface Props extends PropsWithChildren {
  label: string;
  hint?: string;
  optional?: boolean;
  error?: string;
  counter?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, optional, error, counter, children }: Props): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="label">
        {label}
        {optional && (
          <Text variant="small" tone="muted">
            {' (optional)'}
          </Text>
        )}
      </Text>
      {children}
      {(error || hint || counter) && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <FieldError message={error} />
            {!error && (
              <Text variant="meta" tone="muted">
                {hint}
              </Text>
            )}
          </View>
          {counter && (
            <Text variant="meta" tone="muted">
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
