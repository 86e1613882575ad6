import { errors, SetupInput } from '@foyer/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Submit } from '@/components/ui/form/Submit';
import { EmailField, PasswordField, TextField } from '@/components/ui/form/TextFields';
import { setUp, useSetupState } from '@/lib/hooks/use-account';
import { submitting, useSchemaForm } from '@/lib/hooks/use-form';
import { passwordHint } from './InviteScreen';
import { TimezoneField } from './TimezoneField';
import { Welcome } from './Welcome';

export function SetupScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const { data: setup } = useSetupState();
  const form = useSchemaForm(SetupInput, {
    token,
    buildingName: '',
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    name: '',
    email: '',
    password: '',
  });
  const submit = submitting(form, setUp);

  if (!token || setup?.needed === false) {
    return (
      <Welcome title="Foyer" greeting={errors.setup_closed.message}>
        <Button label="Go to Sign In" onPress={() => router.replace('/sign-in')} />
      </Welcome>
    );
  }
  return (
    <Welcome title="Set up your building" greeting="You'll be its first admin" onSubmit={submit}>
      <TextField
        onPage
        form={form}
        name="buildingName"
        label="Building name"
        placeholder="Harbour View"
      />
      <TimezoneField form={form} zones={setup?.timezones ?? []} />
      <TextField onPage form={form} name="name" label="Your name" autoComplete="name" />
      <EmailField onPage form={form} name="email" label="E-mail" />
      <PasswordField onPage form={form} name="password" label="Password" hint={passwordHint} />
      <Submit form={form} label="Create Building" onPress={submit} />
    </Welcome>
  );
}
