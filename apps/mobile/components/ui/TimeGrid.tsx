import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, type PressableProps } from 'react-native';
import { cx } from '@/lib/utils/cx';
import { Grid } from './Card';
import { Tap } from './Tap';
import { Text } from './Text';

/** As many `TimeTile`s to a row as fit inside a section. */
export function TimeGrid({ children }: PropsWithChildren): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(2, Math.min(6, Math.floor((width - 66) / (76 * fontScale))));
  return (
    <Grid columns={columns} gap={8}>
      {children}
    </Grid>
  );
}

const looks = {
  free: { box: 'border-hairline bg-page', time: 'ink', note: 'muted' },
  selected: { box: 'border-brand-fill bg-brand-fill', time: 'on-fill', note: 'on-fill' },
  disabled: { box: 'border-muted-tint bg-muted-tint', time: 'muted', note: 'muted' },
} as const;

interface TimeTileProps extends PressableProps {
  time: string;
  note: string;
  selected: boolean;
}

export function TimeTile({ time, note, selected, ...tap }: TimeTileProps): ReactNode {
  const look = looks[selected ? 'selected' : tap.disabled ? 'disabled' : 'free'];
  return (
    <Tap
      {...tap}
      aria-label={note ? `${time}, ${note}` : time}
      className={cx('grow items-center justify-center rounded-md border py-1.5', look.box)}
    >
      <Text variant="strong" tone={look.time}>
        {time}
      </Text>
      {note !== '' && (
        <Text variant="meta" tone={look.note}>
          {note}
        </Text>
      )}
    </Tap>
  );
}
