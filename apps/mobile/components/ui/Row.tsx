import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { attempt } from '@/lib/hooks/use-action';
import type { IconName } from '@/lib/theme/icons';
import { palettes, type Tone } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/use-palette';
import { Icon, IconChip } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface RowProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon chip. */
  leading?: ReactNode;
  /** In place of the chevron. It must not be pressable when the row is. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => unknown;
}

/** A row of a `RowGroup`, as in settings. */
export function Row(props: RowProps): ReactNode {
  const {
    label,
    description,
    icon,
    destructive,
    tone = destructive ? 'bad' : 'muted',
    onPress,
  } = props;
  const Surface = onPress ? Tap : View;
  return (
    <Surface
      onPress={onPress && (() => attempt(onPress))}
      className="flex-row items-center gap-3 px-3.5 py-3"
    >
      {props.leading ?? (icon && <IconChip icon={icon} tone={tone} size="small" />)}
      <View className="flex-1">
        <Text variant="strong" tone={destructive ? 'bad' : 'ink'}>
          {label}
        </Text>
        {description ? (
          <Text variant="meta" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {props.trailing ?? (onPress && !destructive && <Icon name="right" size={14} />)}
    </Surface>
  );
}

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactNode {
  const palette = usePalette();
  const thumb = palettes.light.card;
  return (
    <Switch
      aria-label={label}
      value={value}
      disabled={disabled}
      onValueChange={(next) => attempt(() => onChange(next))}
      hitSlop={12}
      trackColor={{ true: palette['brand-fill'], false: palette.outline }}
      thumbColor={thumb}
      // The web's switch has a thumb colour of its own for "on".
      {...{ activeThumbColor: thumb }}
    />
  );
}
