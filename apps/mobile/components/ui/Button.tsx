import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAction } from '@/lib/hooks/use-action';
import { useOnline } from '@/lib/hooks/use-online';
import type { IconName } from '@/lib/theme/icons';
import { usePalette } from '@/lib/theme/use-palette';
import { cx } from '@/lib/utils/cx';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text, type Ink } from './Text';

const looks = {
  primary: { box: 'border-brand-fill bg-brand-fill', ink: 'on-fill' },
  destructive: { box: 'border-bad bg-bad', ink: 'on-fill' },
  outline: { box: 'border-hairline bg-card', ink: 'ink' },
  danger: { box: 'border-hairline bg-card', ink: 'bad' },
  link: { box: 'border-transparent', ink: 'brand' },
  disabled: { box: 'border-muted-tint bg-muted-tint', ink: 'muted' },
} satisfies Record<string, { box: string; ink: Ink }>;

export interface ButtonProps {
  label: string;
  /** A returned promise makes the button busy, and its failure is shown as a toast. */
  onPress: () => unknown;
  look?: Exclude<keyof typeof looks, 'disabled'>;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  /** Disables it while offline. */
  needsServer?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  spokenLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, look = 'primary', icon, compact = look === 'link' } = props;
  const [run, busy] = useAction(props.onPress);
  const online = useOnline();
  const disabled = props.disabled || (props.needsServer && !online);
  const { box, ink } = looks[disabled && look !== 'link' ? 'disabled' : look];
  const tone = disabled ? 'muted' : ink;
  const spinnerColour = usePalette()[tone];

  return (
    <Tap
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={run}
      className={cx(
        'flex-row items-center justify-center gap-2 border',
        compact ? 'rounded-md py-2' : 'rounded-lg py-3.5',
        look !== 'link' && 'px-3.5',
        box,
        props.className,
      )}
    >
      {busy && <ActivityIndicator aria-hidden size={16} color={spinnerColour} />}
      {icon && !busy && <Icon name={icon} tone={tone} weight="bold" />}
      <Text variant={compact ? 'label' : 'figure'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tap>
  );
}

const iconLooks = {
  ...looks,
  neutral: { box: looks.disabled.box, ink: 'ink' },
  bare: { box: 'border-transparent', ink: 'muted' },
} as const;

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  look?: 'primary' | 'outline' | 'neutral' | 'bare';
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  look = 'outline',
}: IconButtonProps): ReactNode {
  const [run] = useAction(onPress);
  const { box, ink } = iconLooks[disabled && look !== 'bare' ? 'disabled' : look];
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={run}
      style={disabled && { opacity: 0.5 }}
      className={cx('h-11 w-11 items-center justify-center rounded-md border', box)}
    >
      <Icon name={icon} size={18} tone={ink} weight={look === 'primary' ? 'bold' : 'regular'} />
    </Tap>
  );
}
