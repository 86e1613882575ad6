import { Stack } from 'expo-router';
import { use, type ReactNode } from 'react';
import { AppStack } from '@/components/navigation/AppStack';
import { AccountContext, useAccountSync } from '@/lib/hooks/use-account';
import { useLiveUpdates, useRefreshOfOldData } from '@/lib/hooks/use-live-updates';
import { usePush } from '@/lib/hooks/use-push';

function Listeners(): ReactNode {
  useAccountSync();
  useLiveUpdates();
  useRefreshOfOldData();
  usePush();
  return null;
}

export default function SignedInLayout(): ReactNode {
  const role = use(AccountContext)?.user.role;
  if (!role) return null;
  return (
    <>
      <Listeners />
      <AppStack>
        <Stack.Protected guard={role === 'resident'}>
          <Stack.Screen name="resident" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'staff'}>
          <Stack.Screen name="staff" />
        </Stack.Protected>
      </AppStack>
    </>
  );
}
