import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { Tone } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/use-palette';
import { initials } from '@/lib/utils/format';
import { cx } from '@/lib/utils/cx';
import { tints } from './Icon';
import { Text } from './Text';

/** A status word on its tint. The tint fades across when the status changes. */
export function Pill({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const still = useReducedMotion();
  return (
    <Animated.View
      style={{
        borderRadius: 999,
        paddingHorizontal: 8,
        paddingVertical: 3,
        backgroundColor: usePalette()[`${tone}-tint`],
        transitionProperty: 'backgroundColor',
        transitionDuration: still ? 0 : 400,
      }}
    >
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </Animated.View>
  );
}

export const UnreadDot = (): ReactNode => (
  <View role="img" aria-label="Unread" className="h-2.5 w-2.5 rounded-full bg-brand-fill" />
);

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactNode {
  const tone = large ? 'brand' : 'muted';
  return (
    <View
      aria-hidden
      className={cx(
        'items-center justify-center rounded-full',
        large ? 'h-14 w-14' : 'h-10 w-10',
        tints[tone],
      )}
    >
      <Text variant={large ? 'heading' : 'label'} tone={large ? 'brand' : 'ink'}>
        {initials(name)}
      </Text>
    </View>
  );
}
