import { LoginInput } from '@foyer/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Submit } from '@/components/ui/form/Submit';
import { EmailField, PasswordField } from '@/components/ui/form/TextFields';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { signIn, useSetupState } from '@/lib/hooks/use-account';
import { submitting, useSchemaForm } from '@/lib/hooks/use-form';
import { useSessionStore } from '@/lib/stores/session-store';
import { Welcome } from './Welcome';

export function SignInScreen(): ReactNode {
  const form = useSchemaForm(LoginInput, { email: '', password: '' });
  const endedBecause = useSessionStore((session) => session.endedBecause);
  const unconfigured = useSetupState().data?.needed;
  const submit = submitting(form, signIn);

  return (
    <Welcome title="Foyer" greeting="Your building's concierge" onSubmit={submit}>
      {unconfigured && (
        <Notice
          tone="info"
          message="No building is set up yet. Open the set-up link that the server printed when it started."
        />
      )}
      {endedBecause && !form.formState.isSubmitted && (
        <Notice tone="attention" message={endedBecause} />
      )}
      <EmailField onPage form={form} name="email" label="E-mail" />
      <PasswordField
        onPage
        form={form}
        name="password"
        label="Password"
        autoComplete="current-password"
      />
      <Submit quiet form={form} label="Sign In" onPress={submit} />
      <Button look="outline" label="I Have a Code" onPress={() => router.push('/invite')} />
      <Text variant="small" tone="muted" className="text-center">
        New here, or lost your password? The concierge will give you a code.
      </Text>
    </Welcome>
  );
}
