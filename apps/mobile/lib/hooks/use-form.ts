import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { haptics } from '../device/haptics';
import { discardDraft, readDraft, writeDraft } from '../stores/draft-store';
import { newKey } from '../utils/new-key';
import { isRefusal, messageOf } from '../utils/refusal';

export type Form<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output>;

/** A form checked by the same schema that the server checks its body with. */
export const useSchemaForm = <Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): Form<Input, Output> =>
  useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });

export interface Draft {
  /** The Idempotency-Key of this draft. It survives a restart, so a retry can't make a second record. */
  key: () => string;
  renewKey: () => void;
  /** Forgets the draft and empties the form. */
  discard: () => void;
}

/** Only edits are kept, so that an old draft can't undo a colleague's change to another field. */
function editsTo(initial: FieldValues, values: FieldValues): FieldValues | undefined {
  const edits = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(initial[field]),
  );
  return edits.length > 0 ? Object.fromEntries(edits) : undefined;
}

/** A form whose input survives leaving the screen and restarting the app. */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues>(
  name: string,
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): [Form<Input, Output>, Draft] {
  const [initial] = useState(defaultValues);
  const [restored] = useState(() => ({ ...defaultValues, ...readDraft<Input>(name) }));
  const form = useSchemaForm(schema, restored);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => writeDraft(name, editsTo(initial, values)),
      }),
    [form, name, initial],
  );

  const keyName = `${name}:key`;
  const draft: Draft = {
    key() {
      const key = readDraft<string>(keyName) ?? newKey();
      writeDraft(keyName, key);
      return key;
    },
    renewKey: () => discardDraft(keyName),
    discard() {
      form.reset(defaultValues);
      discardDraft(name);
      discardDraft(keyName);
    },
  };
  return [form, draft];
}

/** The form's submit handler. A refusal lands beside its field, or else above the button. */
export const submitting = <Input extends FieldValues, Output>(
  form: Form<Input, Output>,
  save: (values: Output) => unknown,
): (() => Promise<void>) =>
  form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      haptics.fail();
      const fields = Object.entries(isRefusal(error) ? error.fields : {}).filter(
        ([path]) => get(form.getValues(), path) !== undefined,
      );
      fields.forEach(([path, message]) => form.setError(path as Path<Input>, { message }));
      if (fields.length === 0) form.setError('root', { message: messageOf(error) });
    }
  }, haptics.fail);

/** `submitting` for a draft that is saved with its key, so that a retry can't publish it twice. */
export const submittingDraft = <Input extends FieldValues, Output>(
  form: Form<Input, Output>,
  draft: Draft,
  save: (values: Output, key: string) => Promise<unknown>,
  onSaved: () => void,
): (() => Promise<void>) =>
  submitting(form, async (values) => {
    await save(values, draft.key()).catch((error) => {
      if (!isRefusal(error, 'key_reused')) throw error;
      draft.renewKey();
      throw new Error(
        'Your first try did go through, without your later edits. Sending again makes a second one',
      );
    });
    draft.discard();
    onSaved();
  });
