import { createContext, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { Form } from '@/lib/hooks/use-form';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';
import { FieldError } from './Field';

/** What Enter does in a one-line field. */
export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);

interface ProblemProps<Input extends FieldValues, Output> {
  form: Form<Input, Output>;
  /** For a form short enough that its fields' errors are always in view. */
  quiet?: boolean;
}

/** Why the last submit failed. */
export function FormProblem<Input extends FieldValues, Output>({
  form,
  quiet,
}: ProblemProps<Input, Output>): ReactNode {
  const { errors, isSubmitted } = useFormState({ control: form.control });
  if (errors.root?.message) return <Notice tone="bad" message={errors.root.message} />;
  const marked = isSubmitted && !quiet && Object.keys(errors).length > 0;
  return marked && <FieldError message="Check the marked fields above" />;
}

/** A form's main button, disabled while offline, under the reason for a failed save. */
export function Submit<Input extends FieldValues, Output>({
  form,
  quiet,
  ...button
}: ProblemProps<Input, Output> & ButtonProps): ReactNode {
  return (
    <>
      <FormProblem form={form} quiet={quiet} />
      <Button needsServer {...button} />
    </>
  );
}
