import '../global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AppStack } from '@/components/navigation/AppStack';
import { OverlayHost } from '@/components/ui/overlay/OverlayHost';
import { Theme } from '@/components/ui/Theme';
import { KeyboardProvider } from '@/lib/device/keyboard';
import { AccountContext } from '@/lib/hooks/use-account';
import { queryClient, useStartup } from '@/lib/hooks/use-startup';
import { useSessionStore } from '@/lib/stores/session-store';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const ready = useStartup();
  const account = useSessionStore((session) => (session.token ? session.account : null));
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);
  if (!ready) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <AccountContext value={account}>
        <KeyboardProvider>
          <Theme>
            <AppStack>
              <Stack.Screen name="index" />
              <Stack.Protected guard={account === null}>
                <Stack.Screen name="(auth)" />
              </Stack.Protected>
              <Stack.Protected guard={account !== null}>
                <Stack.Screen name="(signed-in)" />
              </Stack.Protected>
            </AppStack>
            <OverlayHost />
          </Theme>
        </KeyboardProvider>
      </AccountContext>
    </QueryClientProvider>
  );
}
