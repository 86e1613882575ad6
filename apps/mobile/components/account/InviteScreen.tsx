import { CodeInput, limits, PersonName, RedeemInput, type CodePreview } from '@foyer/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Submit } from '@/components/ui/form/Submit';
import { PasswordField, TextField } from '@/components/ui/form/TextFields';
import { Notice } from '@/components/ui/Notice';
import { checkCode, redeem } from '@/lib/hooks/use-account';
import { submitting, useSchemaForm } from '@/lib/hooks/use-form';
import { facts, unitName } from '@/lib/utils/format';
import { Welcome } from './Welcome';

type CheckedCode = CodePreview & { code: string };

export const passwordHint = `At least ${limits.passwordMin} characters`;

function CodeStep({ onChecked }: { onChecked: (code: CheckedCode) => void }): ReactNode {
  const form = useSchemaForm(CodeInput, { code: '' });
  const submit = submitting(form, async (input) =>
    onChecked({ ...input, ...(await checkCode(input)) }),
  );
  return (
    <Welcome
      title="Enter your code"
      greeting="The invite or reset code that the concierge gave you"
      onSubmit={submit}
    >
      <TextField
        onPage
        form={form}
        name="code"
        label="Code"
        placeholder="ABCD-2345"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
      />
      <Submit quiet form={form} label="Continue" onPress={submit} />
      <Button look="link" label="Back to sign in" onPress={() => router.dismissTo('/sign-in')} />
    </Welcome>
  );
}

const NamedRedeemInput = RedeemInput.extend({ name: PersonName });

function PasswordStep({
  checked,
  onBack,
}: {
  checked: CheckedCode;
  onBack: () => void;
}): ReactNode {
  const { code, kind, email, buildingName, unitLabel } = checked;
  const isInvite = kind === 'invite';
  const form = useSchemaForm<RedeemInput, RedeemInput>(isInvite ? NamedRedeemInput : RedeemInput, {
    code,
    password: '',
    name: isInvite ? '' : undefined,
  });
  const submit = submitting(form, redeem);
  return (
    <Welcome
      title={isInvite ? 'Welcome' : 'New password'}
      greeting={facts(buildingName, unitLabel && unitName(unitLabel))}
      onSubmit={submit}
    >
      <Notice tone="brand" message={`You'll sign in as ${email}`} />
      {isInvite && (
        <TextField onPage form={form} name="name" label="Your name" autoComplete="name" />
      )}
      <PasswordField onPage form={form} name="password" label="Password" hint={passwordHint} />
      <Submit
        quiet
        form={form}
        label={isInvite ? 'Create Account' : 'Set Password'}
        onPress={submit}
      />
      <Button look="link" label="Use another code" onPress={onBack} />
    </Welcome>
  );
}

export function InviteScreen(): ReactNode {
  const [checked, setChecked] = useState<CheckedCode>();
  return checked ? (
    <PasswordStep checked={checked} onBack={() => setChecked(undefined)} />
  ) : (
    <CodeStep onChecked={setChecked} />
  );
}
