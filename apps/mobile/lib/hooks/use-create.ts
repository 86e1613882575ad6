import type { RequestDetail } from '@foyer/domain';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { haptics } from '../device/haptics';
import { showSuccess } from '../stores/overlay-store';
import { isRefusal } from '../utils/refusal';
import { submitting, type Draft, type Form } from './use-form';
import { useLeave } from './use-leave';

export interface Create {
  submit: () => Promise<void>;
  /** The request that an earlier, seemingly failed, send of this draft did make. */
  earlierId: string | undefined;
}

/** Sends a draft as a new request, and replaces the form with its confirmation. */
export function useCreate<Input extends FieldValues, Output>(
  form: Form<Input, Output>,
  draft: Draft,
  send: (values: Output, key: string) => Promise<RequestDetail>,
): Create {
  const [earlierId, setEarlierId] = useState<string>();
  const leave = useLeave();

  const submit = submitting(form, async (values) => {
    setEarlierId(undefined);
    try {
      const { id } = await send(values, draft.key());
      draft.discard();
      haptics.succeed();
      if (!leave(`/request/${id}?sent=1`)) showSuccess('Your request was sent');
    } catch (error) {
      if (!isRefusal(error, 'key_reused')) throw error;
      setEarlierId(error.recordId);
      draft.renewKey();
    }
  });
  return { submit, earlierId };
}
