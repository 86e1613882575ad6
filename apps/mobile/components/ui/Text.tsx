import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '@/lib/theme/tokens';
import { cx } from '@/lib/utils/cx';

const variants = {
  wordmark: 'font-display text-[28px] leading-[34px] tracking-[-0.5px]',
  title: 'font-semibold text-[22px] leading-[28px] tracking-[-0.3px]',
  heading: 'font-semibold text-[18px] leading-[24px]',
  figure: 'font-semibold text-[15px] leading-[20px]',
  strong: 'font-semibold text-[14px] leading-[20px]',
  body: 'font-regular text-[14px] leading-[20px]',
  label: 'font-semibold text-[13px] leading-[18px]',
  small: 'font-regular text-[13px] leading-[18px]',
  tag: 'font-semibold text-[12px] leading-[16px]',
  meta: 'font-regular text-[12px] leading-[16px]',
  caption: 'font-semibold text-[12px] leading-[16px] uppercase tracking-[1px]',
};

export type Ink = Tone | 'ink' | 'on-fill';

const inks: Record<Ink, string> = {
  ink: 'text-ink',
  'on-fill': 'text-on-fill',
  muted: 'text-muted',
  brand: 'text-brand',
  good: 'text-good',
  attention: 'text-attention',
  bad: 'text-bad',
  info: 'text-info',
};

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Ink;
}

export function Text({ variant = 'body', tone = 'ink', className, ...props }: Props): ReactNode {
  return <NativeText className={cx(variants[variant], inks[tone], className)} {...props} />;
}

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 }): ReactNode {
  return <Text role="heading" aria-level={level} variant="strong" {...props} />;
}
