import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useElapsedSince } from '@/lib/hooks/use-clock';
import { useOnline } from '@/lib/hooks/use-online';
import type { Loadable } from '@/lib/hooks/use-paged';
import { facts, formatAge } from '@/lib/utils/format';
import { Icon } from './Icon';
import { shownData } from './States';
import { Text } from './Text';

/** Says when the screen can't be brought up to date, and how old what it shows is. */
export function StaleBanner({ query }: { query?: Loadable<unknown> }): ReactNode {
  const online = useOnline();
  const age = useElapsedSince(query?.dataUpdatedAt ?? 0);
  const showsCopy = query !== undefined && shownData(query) !== undefined;
  if (online && !(showsCopy && query.error)) return null;

  return (
    <View
      role="alert"
      className="flex-row items-center justify-center gap-2 bg-attention-tint px-4 py-2"
    >
      <Icon name={online ? 'alert' : 'offline'} tone="attention" weight="bold" />
      <Text variant="label" tone="attention" className="shrink">
        {facts(online ? "Couldn't refresh" : 'Offline', showsCopy && `updated ${formatAge(age)}`)}
      </Text>
    </View>
  );
}
