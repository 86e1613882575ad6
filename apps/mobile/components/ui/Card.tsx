import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/lib/theme/icons';
import { cx } from '@/lib/utils/cx';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Heading, Text } from './Text';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  /** Thickens the left edge in amber. */
  needsAttention?: boolean;
  /** No padding, for content that runs from edge to edge. */
  flush?: boolean;
  className?: string;
}

export function Card({
  onPress,
  needsAttention,
  flush,
  className,
  children,
}: CardProps): ReactNode {
  const Surface = onPress ? Tap : View;
  return (
    <Surface
      onPress={onPress}
      className={cx(
        'rounded-lg border border-hairline bg-card',
        flush ? 'overflow-hidden' : 'p-3.5',
        needsAttention && 'border-l-[3px] border-l-attention-edge',
        className,
      )}
    >
      {children}
    </Surface>
  );
}

export const Divider = (): ReactNode => <View className="h-px bg-hairline" />;

interface SectionProps extends PropsWithChildren {
  title: string;
  icon: IconName;
  /** Drawn at the right of the title. */
  aside?: ReactNode;
}

/** A titled card of fields or facts. */
export function Section({ title, icon, aside, children }: SectionProps): ReactNode {
  return (
    <Card flush className="gap-4 p-4">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} weight="duotone" />
        <Heading className="flex-1">{title}</Heading>
        {aside}
      </View>
      {children}
    </Card>
  );
}

export const Caption = ({ children }: { children: string }): ReactNode => (
  <Heading variant="caption" tone="muted" className="mt-2">
    {children}
  </Heading>
);

/** One card of rows with a line between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card flush>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function KeyValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="flex-row justify-between gap-4">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="label" selectable className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}

/** A grey line led by a small icon. */
export function IconLine({ icon, children }: { icon: IconName; children: string }): ReactNode {
  return (
    <View className="shrink flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name={icon} size={14} />
      </View>
      <Text variant="small" tone="muted" className="shrink">
        {children}
      </Text>
    </View>
  );
}

/** Equal columns that keep their width when the last row is short. */
export function Grid({
  columns,
  gap = 10,
  children,
}: PropsWithChildren<{ columns: number; gap?: number }>): ReactNode {
  return (
    <View className="flex-row flex-wrap" style={{ margin: -gap / 2 }}>
      {Children.map(Children.toArray(children), (cell) => (
        <View style={{ width: `${Math.floor(10_000 / columns) / 100}%`, padding: gap / 2 }}>
          {cell}
        </View>
      ))}
    </View>
  );
}
