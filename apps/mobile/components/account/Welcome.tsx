import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import icon from '@/assets/icon.png';
import { Entrance } from '@/components/ui/Entrance';
import { SubmitContext } from '@/components/ui/form/Submit';
import { StaleBanner } from '@/components/ui/StaleBanner';
import { Heading, Text } from '@/components/ui/Text';
import { KeyboardAwareScrollView } from '@/lib/device/keyboard';

interface Props extends PropsWithChildren {
  title: string;
  greeting: string;
  onSubmit?: () => unknown;
}

/** The frame of every screen before sign-in. */
export function Welcome({ title, greeting, onSubmit, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <StaleBanner />
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 24 }}
      >
        <Entrance style={{ width: '100%', maxWidth: 400, alignSelf: 'center', gap: 16 }}>
          <View className="mb-4 items-center gap-1.5">
            <Image
              source={icon}
              accessibilityLabel=""
              style={{ width: 56, height: 56, borderRadius: 16, marginBottom: 8 }}
            />
            <Heading level={1} variant="wordmark" className="text-center">
              {title}
            </Heading>
            <Text tone="muted" className="text-center">
              {greeting}
            </Text>
          </View>
          <SubmitContext value={onSubmit}>{children}</SubmitContext>
        </Entrance>
      </KeyboardAwareScrollView>
    </View>
  );
}
