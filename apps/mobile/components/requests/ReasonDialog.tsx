import { limits, Reason, type RequestSummary, type Transition } from '@foyer/domain';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { TextField } from '@/components/ui/form/TextFields';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { actionMeta, kindMeta } from '@/lib/constants/request-meta';
import { useSchemaForm } from '@/lib/hooks/use-form';
import { changeStatus } from '@/lib/hooks/use-requests';

const ReasonInput = z.object({ reason: Reason });

interface Props {
  request: RequestSummary;
  move: Transition;
  onClose: () => void;
}

export function ReasonDialog({ request, move, onClose }: Props): ReactNode {
  // The request as it was on opening: a change behind the dialog must refuse the move.
  const [seen] = useState(request);
  const form = useSchemaForm(ReasonInput, { reason: '' });
  const { label } = actionMeta[move.action];
  const { noun } = kindMeta[seen.recordType];

  return (
    <Dialog
      destructive
      title={`${label} this ${noun.toLowerCase()}?`}
      message={`${seen.residentName} will read your reason.`}
      confirmLabel={`${label} ${noun}`}
      cancelLabel="Keep It"
      form={form}
      onConfirm={({ reason }) => changeStatus(seen, move.to, reason)}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reason"
        label="Reason"
        multiline
        autoFocus
        limit={limits.reasonLength}
      />
    </Dialog>
  );
}
