import { InviteInput, type Invite, type Role } from '@foyer/domain';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Section } from '@/components/ui/Card';
import { Segments, type Option } from '@/components/ui/Chips';
import { ChoiceField, SwitchField } from '@/components/ui/form/ChoiceFields';
import { Submit, SubmitContext } from '@/components/ui/form/Submit';
import { EmailField, TextField } from '@/components/ui/form/TextFields';
import { Notice } from '@/components/ui/Notice';
import { sendInvite } from '@/lib/hooks/use-directory';
import { submitting, useSchemaForm } from '@/lib/hooks/use-form';
import { placeOf } from '@/lib/utils/format';
import { isRefusal } from '@/lib/utils/refusal';
import { readableCode } from './codes';

const roles: Option<Role>[] = [
  { value: 'resident', label: 'Resident' },
  { value: 'staff', label: 'Staff' },
];

const householdChoices: Option<boolean>[] = [
  {
    value: false,
    label: 'Join them',
    icon: 'people',
    description: 'They share one household and its requests.',
  },
  {
    value: true,
    label: 'Move them out',
    icon: 'sign-out',
    description: "Ends their accounts, invites and bookings. It can't be undone.",
  },
];

const blank = (role: Role): InviteInput => ({
  role,
  email: '',
  isAdmin: false,
  unitLabel: role === 'resident' ? '' : undefined,
  newHousehold: undefined,
});

/** Stays open after each invite, so that a desk can go down a list with the keyboard. */
export function InviteForm({ unitLabel = '' }: { unitLabel?: string }): ReactNode {
  const form = useSchemaForm(InviteInput, { ...blank('resident'), unitLabel });
  const [role = 'resident', newHousehold] = useWatch({
    control: form.control,
    name: ['role', 'newHousehold'],
  });
  const [occupied, setOccupied] = useState(false);
  const [issued, setIssued] = useState<Invite>();

  function startOver(values: InviteInput): void {
    setOccupied(false);
    form.reset(values, { keepFieldsRef: true });
  }

  // An answer about one apartment's household must never be applied to another's.
  function forgetHousehold(): void {
    setOccupied(false);
    form.setValue('newHousehold', undefined);
    form.clearErrors('newHousehold');
  }

  const submit = submitting(form, async (values) => {
    setIssued(undefined);
    try {
      setIssued(await sendInvite(values));
      startOver(blank(role));
      form.setFocus(role === 'resident' ? 'unitLabel' : 'email');
    } catch (error) {
      if (!isRefusal(error, 'household_unclear')) throw error;
      setOccupied(true);
      form.setError('newHousehold', { message: 'Choose what happens to the current household' });
    }
  });

  return (
    <Section title="New invite" icon="send">
      <Segments
        label="Role"
        options={roles}
        value={role}
        onChange={(next) => startOver({ ...blank(next), email: form.getValues('email') })}
      />
      <SubmitContext value={submit}>
        {role === 'resident' && (
          <TextField
            form={form}
            name="unitLabel"
            label="Unit"
            hint="A unit that isn't there yet is added"
            autoCorrect={false}
            onChange={forgetHousehold}
          />
        )}
        <EmailField form={form} name="email" label="E-mail" autoComplete="off" />
      </SubmitContext>
      {role === 'staff' && (
        <SwitchField
          form={form}
          name="isAdmin"
          label="Admin"
          hint="Manages accounts and building rules"
        />
      )}
      {occupied && (
        <ChoiceField
          as="cards"
          form={form}
          name="newHousehold"
          label="Someone lives here, or is already invited"
          options={householdChoices}
        />
      )}
      <Submit
        quiet
        form={form}
        look={newHousehold ? 'destructive' : 'primary'}
        label={newHousehold ? 'Move Out and Invite' : 'Create Invite'}
        onPress={submit}
      />
      {issued && (
        <Notice
          tone="good"
          icon="key"
          title={`${placeOf(issued)}: ${readableCode(issued.code)}`}
          message={`Nothing is sent for you, so pass this code to ${issued.email}.`}
        />
      )}
    </Section>
  );
}
