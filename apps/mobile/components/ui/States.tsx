import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { Loadable } from '@/lib/hooks/use-paged';
import type { IconName } from '@/lib/theme/icons';
import type { Tone } from '@/lib/theme/tokens';
import { isRefusal } from '@/lib/utils/refusal';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconChip } from './Icon';
import { Text } from './Text';

export interface EmptyProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function Empty({ icon, title, message, tone = 'muted', action }: EmptyProps): ReactNode {
  return (
    <Card flush className="items-center gap-3 p-7">
      <IconChip icon={icon} tone={tone} size="large" />
      <View className="max-w-full gap-1">
        <Text variant="figure" className="text-center">
          {title}
        </Text>
        <Text variant="small" tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button compact {...action} />}
    </Card>
  );
}

const pulse = {
  animationName: { from: { opacity: 0.35 }, to: { opacity: 0.8 } },
  animationDuration: 650,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

function Skeleton({ rows = 3 }: { rows?: number }): ReactNode {
  const still = useReducedMotion();
  return (
    <View role="progressbar" aria-label="Loading" className="gap-2.5">
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <Animated.View style={[{ flexDirection: 'row', gap: 12 }, !still && pulse]}>
            <View className="h-9 w-9 rounded-md bg-hairline" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded-sm bg-hairline" />
              <View className="h-3 w-2/5 rounded-sm bg-hairline" />
            </View>
          </Animated.View>
        </Card>
      ))}
    </View>
  );
}

export const Missing = (): ReactNode => (
  <Empty
    icon="search"
    title="Not found"
    message="This is no longer here. Go back to see what is."
  />
);

/** What stands in for data that isn't here: loading, offline, missing or failed. */
export function Awaiting({ query, rows }: { query: Loadable<unknown>; rows?: number }): ReactNode {
  const { error, isPaused, refetch } = query;
  if (isRefusal(error, 'not_found')) return <Missing />;
  if (isPaused) {
    return (
      <Empty
        icon="offline"
        title="No connection"
        message="This will load when you're back online."
      />
    );
  }
  if (!error) return <Skeleton rows={rows} />;
  return (
    <Empty
      icon="alert"
      tone="bad"
      title="This didn't load"
      message={error.message}
      action={{ label: 'Try Again', onPress: refetch }}
    />
  );
}

/** A query's data, unless the server has since said that it is gone. */
export const shownData = <Data,>({ data, error }: Loadable<Data>): Data | undefined =>
  isRefusal(error, 'not_found') ? undefined : data;

interface LoadedProps<Data> {
  query: Loadable<Data>;
  rows?: number;
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ query, rows, children }: LoadedProps<Data>): ReactNode {
  const data = shownData(query);
  return data === undefined ? <Awaiting query={query} rows={rows} /> : children(data);
}
