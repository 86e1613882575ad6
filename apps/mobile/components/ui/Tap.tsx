import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { pressOnSpace } from '@/lib/device/space-key';
import { cx } from '@/lib/utils/cx';

/** Anything pressable: a button unless told otherwise, thumb-sized, and dimmed while pressed. */
export function Tap({ className, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={cx('min-h-11 active:opacity-60', className)}
      {...pressOnSpace(props)}
      {...props}
    />
  );
}
