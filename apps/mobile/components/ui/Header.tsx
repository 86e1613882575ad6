import { router } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { goBack } from '@/lib/hooks/use-leave';
import { IconButton } from './Button';
import { Heading, Text } from './Text';

/** True on a tab's own screen, false on a screen pushed above the tabs. */
export const InTabsContext = createContext(false);

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** `IconButton`s at the right. */
  actions?: ReactNode;
}

export function Title({ title, subtitle }: HeaderProps): ReactNode {
  return (
    <View className="shrink grow gap-0.5">
      <Heading level={1} variant="title">
        {title}
      </Heading>
      {subtitle ? (
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

/** Scrolls with the content. A tab's own screen also has its buttons here. */
export function Header({ title, subtitle, actions }: HeaderProps): ReactNode {
  const inTabs = use(InTabsContext);
  if (!title) return null;
  return (
    <View className="mb-2 flex-row items-start gap-2">
      <Title title={title} subtitle={subtitle} />
      {inTabs && actions}
      {inTabs && (
        <IconButton icon="person" label="Profile" onPress={() => router.push('/profile')} />
      )}
    </View>
  );
}

/** Stays at the top of a pushed screen, so that Back is in reach at the end of a long thread. */
export function BackBar({ actions }: Pick<HeaderProps, 'actions'>): ReactNode {
  if (use(InTabsContext)) return null;
  return (
    <View className="w-full max-w-column flex-row gap-2 self-center px-4 py-2.5">
      <IconButton icon="back" label="Back" onPress={goBack} />
      <View className="flex-1" />
      {actions}
    </View>
  );
}
