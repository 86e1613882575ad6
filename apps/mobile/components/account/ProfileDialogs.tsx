import { PasswordChange, ProfilePatch } from '@foyer/domain';
import type { ReactNode } from 'react';
import { PasswordField, TextField } from '@/components/ui/form/TextFields';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { changePassword, updateProfile, useAccount } from '@/lib/hooks/use-account';
import { useSchemaForm } from '@/lib/hooks/use-form';
import { showSuccess } from '@/lib/stores/overlay-store';
import { passwordHint } from './InviteScreen';

interface Props {
  onClose: () => void;
}

export function DetailsDialog({ onClose }: Props): ReactNode {
  const { name, phone } = useAccount().user;
  const form = useSchemaForm(ProfilePatch, { name, phone: phone ?? '' });
  return (
    <Dialog
      title="Your details"
      confirmLabel="Save"
      form={form}
      onConfirm={updateProfile}
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" autoComplete="name" />
      <TextField
        form={form}
        name="phone"
        label="Phone"
        optional
        inputMode="tel"
        autoComplete="tel"
        hint="So that the desk can call you"
      />
    </Dialog>
  );
}

export function PasswordDialog({ onClose }: Props): ReactNode {
  const form = useSchemaForm(PasswordChange, { currentPassword: '', password: '' });
  const save = (input: PasswordChange): Promise<void> =>
    changePassword(input).then(() => showSuccess('Password changed'));
  return (
    <Dialog
      title="Change password"
      message="Your other devices will be signed out."
      confirmLabel="Change"
      form={form}
      onConfirm={save}
      onClose={onClose}
    >
      <PasswordField
        form={form}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <PasswordField form={form} name="password" label="New password" hint={passwordHint} />
    </Dialog>
  );
}
