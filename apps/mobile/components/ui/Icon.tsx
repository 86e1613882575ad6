import type { ReactNode } from 'react';
import { View } from 'react-native';
import { icons, type IconName } from '@/lib/theme/icons';
import type { Tone } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/use-palette';
import { cx } from '@/lib/utils/cx';
import type { Ink } from './Text';

export const tints: Record<Tone, string> = {
  muted: 'bg-muted-tint',
  brand: 'bg-brand-tint',
  good: 'bg-good-tint',
  attention: 'bg-attention-tint',
  bad: 'bg-bad-tint',
  info: 'bg-info-tint',
};

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
  weight?: 'regular' | 'bold' | 'fill' | 'duotone';
}

export function Icon({
  name,
  size = 16,
  tone = 'muted',
  weight = 'regular',
}: IconProps): ReactNode {
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={usePalette()[tone]} weight={weight} />
    </View>
  );
}

const chipSizes = {
  small: { box: 'h-8 w-8 rounded-sm', glyph: 16, weight: 'duotone' },
  medium: { box: 'h-9 w-9 rounded-md', glyph: 18, weight: 'fill' },
  large: { box: 'h-14 w-14 rounded-xl', glyph: 26, weight: 'duotone' },
} as const;

interface IconChipProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof chipSizes;
}

export function IconChip({ icon, tone = 'brand', size = 'medium' }: IconChipProps): ReactNode {
  const { box, glyph, weight } = chipSizes[size];
  return (
    <View className={cx('items-center justify-center', box, tints[tone])}>
      <Icon name={icon} size={glyph} tone={tone} weight={weight} />
    </View>
  );
}
