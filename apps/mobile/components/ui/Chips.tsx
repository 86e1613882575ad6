import type { ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '@/lib/device/haptics';
import type { IconName } from '@/lib/theme/icons';
import { shadows } from '@/lib/theme/tokens';
import { cx } from '@/lib/utils/cx';
import { Icon, IconChip } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  count?: number;
}

export interface ChooserProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** What makes a `Tap` one choice among several. */
export const asRadio = (selected: boolean, choose: () => void) =>
  ({
    role: 'radio',
    'aria-checked': selected,
    onPress: () => {
      haptics.select();
      choose();
    },
  }) as const;

export const selectable = (selected: boolean): string =>
  selected ? 'border-brand bg-brand-tint' : 'border-hairline bg-card';

/** Wrapping pills, for filters (with counts) and short choices. */
export function Chips<Value>({ label, options, value, onChange }: ChooserProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'brand' : 'ink';
        return (
          <Tap
            key={option.label}
            {...asRadio(selected, () => onChange(option.value))}
            className="max-w-full justify-center py-1"
          >
            <View
              className={cx(
                'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3',
                selectable(selected),
              )}
            >
              <Text variant="label" tone={tone} className="shrink">
                {option.label}
              </Text>
              {option.count !== undefined && (
                <View
                  className={cx(
                    'min-w-5 items-center rounded-full px-1.5 py-px',
                    selected ? 'bg-card' : 'bg-muted-tint',
                  )}
                >
                  <Text variant="tag" tone={selected ? 'brand' : 'muted'}>
                    {option.count}
                  </Text>
                </View>
              )}
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: ChooserProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-md border border-hairline bg-muted-tint"
    >
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'ink' : 'muted';
        return (
          <Tap
            key={option.label}
            {...asRadio(selected, () => onChange(option.value))}
            className="flex-1 p-[3px]"
          >
            <View
              style={selected && shadows.segment}
              className={cx(
                'grow flex-row items-center justify-center gap-1.5 rounded-sm',
                selected ? 'bg-card' : 'bg-transparent',
              )}
            >
              {option.icon && <Icon name={option.icon} tone={tone} />}
              <Text variant="label" tone={tone}>
                {option.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

/** Side-by-side cards, for a choice that needs a sentence. */
export function ChoiceCards<Value>({
  label,
  options,
  value,
  onChange,
}: ChooserProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2.5">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tap
            key={option.label}
            {...asRadio(selected, () => onChange(option.value))}
            className={cx(
              'flex-1 gap-1 rounded-lg border-thick p-3',
              selected ? 'border-brand' : 'border-hairline',
            )}
          >
            <View className="mb-1 flex-row justify-between">
              {option.icon && <IconChip icon={option.icon} tone={selected ? 'brand' : 'muted'} />}
              {selected && <Icon name="check" tone="brand" weight="bold" />}
            </View>
            <Text variant="strong">{option.label}</Text>
            <Text variant="meta" tone="muted">
              {option.description}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
